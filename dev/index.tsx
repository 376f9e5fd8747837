// Development entry: the app with the stand-ins for push and billing.

import { registerRootComponent } from 'expo';
import { TuleRutaApp } from '@/root/tuleruta-app';

registerRootComponent(() => <TuleRutaApp services={{}} />);
