import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Billing } from '../../src/services/billing';

const KEY = 'dev.entitlement';
const PURCHASE_MS = 400;

export type BillingMode = 'works' | 'cancels' | 'fails' | 'hangs';

export const forgetPurchase = () => AsyncStorage.removeItem(KEY);

/** A store that takes no money and keeps the entitlement on the device. */
export function createLocalBilling(mode: () => BillingMode): Billing {
  async function reachStore() {
    if (mode() === 'fails') throw new Error('The demo store is out of reach');
    if (mode() === 'hangs') await new Promise(() => undefined);
  }
  async function stored() {
    await reachStore();
    return { active: (await AsyncStorage.getItem(KEY)) !== null, verifiedAt: Date.now() };
  }
  return {
    async getPackages() {
      await reachStore();
      return [
        { id: 'yearly', title: 'Yearly', price: '€59.99' },
        { id: 'monthly', title: 'Monthly', price: '€6.99' },
      ];
    },
    async purchase(packageId) {
      await new Promise((resolve) => setTimeout(resolve, PURCHASE_MS));
      await reachStore();
      if (mode() !== 'cancels') await AsyncStorage.setItem(KEY, packageId);
      return stored();
    },
    restore: stored,
    getEntitlement: stored,
  };
}
