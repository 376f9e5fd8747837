// Production entry. Pass a PushService and a BillingService here to enable push and Pro purchases.

import { registerRootComponent } from 'expo';
import { TuleRutaApp } from './root/tuleruta-app';

registerRootComponent(() => <TuleRutaApp services={{}} />);
