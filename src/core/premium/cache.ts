const DAY_MS = 86_400_000;
const GRACE_MS = 7 * DAY_MS;
const WARNING_MS = 2 * DAY_MS;

export interface PremiumCache {
  premiumCached: boolean;
  premiumCheckedAt: number | null;
  /** The clock when the cache was last looked at, and how old the cache was then. */
  premiumSeenAt: number | null;
  premiumAgeMs: number;
}

export interface PremiumStatus {
  active: boolean;
  /** In the last two days on the cache: when premium ends unless the store answers. */
  endsAt: number | null;
}

export const freshCache = (active: boolean, now: number): PremiumCache => ({
  premiumCached: active,
  premiumCheckedAt: now,
  premiumSeenAt: now,
  premiumAgeMs: 0,
});

/** Any move of the clock ages the cache, so setting it back gains nothing. */
export function agedCache(cache: PremiumCache, now: number) {
  const seenAt = cache.premiumSeenAt ?? cache.premiumCheckedAt ?? 0;
  return { premiumSeenAt: now, premiumAgeMs: cache.premiumAgeMs + Math.abs(now - seenAt) };
}

export function cachedStatus(cache: PremiumCache, now: number): PremiumStatus {
  const ageMs = Math.max(agedCache(cache, now).premiumAgeMs, now - (cache.premiumCheckedAt ?? 0));
  const leftMs = GRACE_MS - ageMs;
  const active = cache.premiumCached && leftMs > 0;
  return { active, endsAt: active && leftMs <= WARNING_MS ? now + leftMs : null };
}
