import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createProductionFriendsApi } from './src/services/productionFriendsApi';

const services = createDeviceServices(createProductionFriendsApi());

services.launchScreen.keepSplashVisible();
registerRootComponent(() => createElement(App, { services }));
