import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '../src/shell/AppRoot';
import { DevMenu } from './DevMenu';
import { createDevServices } from './devServices';

const services = createDevServices();

registerRootComponent(() => (
  <AppRoot services={services}>
    <DevMenu devServices={services} />
  </AppRoot>
));
