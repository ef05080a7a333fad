/** A store in one of three modes: `success`, `failure` or `never`. */
export function billingStandIn(mode, active = true) {
  const billing = { mode, active };
  const reply = (value) => () => {
    if (billing.mode === 'never') return new Promise(() => undefined);
    return billing.mode === 'failure' ? Promise.reject(new Error('Store refused')) : Promise.resolve(value());
  };
  const entitlement = reply(() => ({ active: billing.active, verifiedAt: Date.now() }));
  return Object.assign(billing, {
    getPackages: reply(() => [{ id: 'yearly', title: 'Yearly', price: '€1' }]),
    purchase: entitlement,
    restore: entitlement,
    getEntitlement: entitlement,
  });
}
