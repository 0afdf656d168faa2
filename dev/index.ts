import '../global.css';
import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { BrowserPreview } from './browser/BrowserPreview';
import { createBrowserAppProps } from './browser/createBrowserAppProps';
import { createPhoneServices } from './createPhoneServices';

if (Platform.OS === 'web') {
  void createBrowserAppProps().then((props) =>
    registerRootComponent(() => createElement(BrowserPreview, props)),
  );
} else {
  const services = createPhoneServices();
  services.launchScreen.keepSplashVisible();
  registerRootComponent(() => createElement(App, { services }));
}
