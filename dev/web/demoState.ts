import type { Conditions } from '../plant/conditions';
import type { BillingMode } from '../standIns/localBilling';

const KEY = 'dev.demo';

export type DemoState = Conditions & { billing?: BillingMode };

export const readDemoState = () => JSON.parse(localStorage.getItem(KEY) ?? '{}') as DemoState;

export const writeDemoState = (state: DemoState) => localStorage.setItem(KEY, JSON.stringify(state));
