import { expect, test, vi } from 'vitest';
import { freshCache } from '../../src/core/premium/cache';
import { createPremium } from '../../src/core/premium/premium';
import { billingStandIn } from '../support/billing';
import { onVirtualClock } from '../support/rig';

onVirtualClock();

const DAY = 86_400_000;

function paidUser(mode) {
  const checkedAt = Date.now();
  const user = { billing: billingStandIn(mode), cache: freshCache(true, checkedAt), status: null, checkedAt };
  const store = { get: () => user.cache, update: async (changes) => void Object.assign(user.cache, changes) };
  const launch = () => createPremium(user.billing, store, (status) => (user.status = status));
  return Object.assign(user, {
    launch,
    async launchOnDay(day) {
      vi.setSystemTime(checkedAt + day * DAY);
      await Promise.all([launch().check(), vi.advanceTimersByTimeAsync(5000)]);
      return user.status;
    },
  });
}

test.each([
  ['success', 6.99, true],
  ['success', 7.01, true],
  ['failure', 6.99, true],
  ['failure', 7.01, false],
  ['never', 6.99, true],
  ['never', 7.01, false],
])('with a store in %s mode, %d days after the last check, premium is %s', async (mode, day, active) => {
  const user = paidUser(mode);
  expect((await user.launchOnDay(day)).active).toBe(active);
  expect(user.cache.premiumCheckedAt > user.checkedAt).toBe(mode === 'success');
});

test('the cached status is there before the store answers', () => {
  const user = paidUser('never');
  user.launch();
  expect(user.status.active).toBe(true);
});

test('the end is announced in the last two days only', async () => {
  const user = paidUser('failure');
  expect((await user.launchOnDay(4.9)).endsAt).toBeNull();
  expect((await user.launchOnDay(5.1)).endsAt).toBe(user.checkedAt + 7 * DAY);
});

test.each([[[8, 1]], [[6, 5.5, 6.6]], [[-30]]])('a clock set back gains nothing: days %j', async (days) => {
  const user = paidUser('failure');
  for (const day of days) await user.launchOnDay(day);
  expect(user.status.active).toBe(false);
});

test('a clock corrected by an hour costs no premium', async () => {
  expect((await paidUser('failure').launchOnDay(-1 / 24)).active).toBe(true);
});

test('the store saying no ends premium at once', async () => {
  const user = paidUser('success');
  user.billing.active = false;
  expect((await user.launchOnDay(0)).active).toBe(false);
  expect(user.cache.premiumCached).toBe(false);
});

test("a check that began before a purchase doesn't undo it", async () => {
  const user = paidUser('success');
  user.billing.getEntitlement = () => new Promise((resolve) => setTimeout(resolve, 1000, { active: false }));
  const premium = user.launch();
  await Promise.all([premium.check(), premium.purchase('yearly'), vi.advanceTimersByTimeAsync(1000)]);
  expect(user.status.active).toBe(true);
});
