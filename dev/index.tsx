// Development entry: the app with stand-ins for push and billing, and a panel that controls them.

import { registerRootComponent } from 'expo';
import { TuleRutaApp } from '@/root/tuleruta-app';
import { DevPanel } from './client/dev-panel';
import { localBilling } from './client/local-billing';
import { localPush } from './client/local-push';

const services = { push: localPush, billing: localBilling };

registerRootComponent(() => (
  <TuleRutaApp services={services}>
    <DevPanel />
  </TuleRutaApp>
));
