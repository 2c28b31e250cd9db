import { registerRootComponent } from 'expo';

import { createPhoneServices } from './src/services/phone/phoneServices';
import { AppRoot } from './src/shell/AppRoot';

const services = createPhoneServices();

registerRootComponent(() => <AppRoot services={services} />);
