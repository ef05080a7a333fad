import type { Billing, Entitlement } from '../../services/billing';
import { within } from '../async';
import { agedCache, cachedStatus, freshCache, type PremiumCache, type PremiumStatus } from './cache';

const CHECK_LIMIT_MS = 5000;
const PACKAGES_LIMIT_MS = 10_000;
/** A restore may ask the user to sign in to the store. */
const RESTORE_LIMIT_MS = 60_000;

interface CacheStore {
  get(): PremiumCache;
  update(changes: Partial<PremiumCache>): Promise<void>;
}

/** Keeps the premium status: the store's word where it can be had, and else the cache. */
export function createPremium(
  billing: Billing,
  cache: CacheStore,
  onStatus: (status: PremiumStatus) => void,
) {
  let verdicts = 0;
  // A cache that can't be written must not take away what the user has paid for.
  const remember = (changes: Partial<PremiumCache>) => cache.update(changes).catch(() => undefined);

  async function accept({ active }: Entitlement) {
    verdicts += 1;
    onStatus({ active, endsAt: null });
    await remember(freshCache(active, Date.now()));
    return active;
  }

  onStatus({ ...cachedStatus(cache.get(), Date.now()), endsAt: null });

  return {
    async check() {
      const before = verdicts;
      const entitlement = await within(CHECK_LIMIT_MS, () => billing.getEntitlement()).catch(() => null);
      // A purchase that ended meanwhile knows better.
      if (verdicts !== before) return;
      if (entitlement) return void (await accept(entitlement));
      onStatus(cachedStatus(cache.get(), Date.now()));
      await remember(agedCache(cache.get(), Date.now()));
    },

    packages: () => within(PACKAGES_LIMIT_MS, () => billing.getPackages()),

    /** False when the user cancels. */
    async purchase(packageId: string) {
      const entitlement = await billing.purchase(packageId);
      return entitlement.active && accept(entitlement);
    },

    /** False when there is nothing to restore. */
    restore: () => within(RESTORE_LIMIT_MS, async () => accept(await billing.restore())),
  };
}
