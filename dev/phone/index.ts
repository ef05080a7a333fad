import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../../src/App';
import { phoneServices } from '../../src/platform';
import { fixedNames } from '../standIns/fixedNames';
import { createLocalBilling } from '../standIns/localBilling';

const services = { ...phoneServices, nameResolver: fixedNames, billing: createLocalBilling(() => 'works') };

registerRootComponent(() => createElement(App, { services }));
