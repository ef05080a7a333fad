import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { phoneServices } from './src/platform';

registerRootComponent(() => createElement(App, { services: phoneServices }));
