import { useState } from 'react';
import type { Services } from '../../src/services';
import { openDatabase } from '../../src/storage/database';
import { CONDITION_LABELS } from '../plant/conditions';
import { storeHistory } from '../plant/history';
import type { RelayMode } from '../relay/protocol';
import { forgetPurchase, type BillingMode } from '../standIns/localBilling';
import { readDemoState, writeDemoState, type DemoState } from './demoState';
import type { Relay } from './relayClient';

const BILLING_LABELS: Record<BillingMode, string> = {
  works: 'Billing works',
  cancels: 'Purchases get cancelled',
  fails: 'Break billing',
  hangs: 'Billing never answers',
};

const entriesOf = <Key extends string>(labels: Record<Key, string>) =>
  Object.entries(labels) as [Key, string][];

interface Props extends Pick<Services, 'openSql'> {
  mode: RelayMode;
  relay: Relay;
}

/** The banner above the app, and the panel that it opens. */
export function DemoPanel({ mode, relay, openSql }: Props) {
  const [open, setOpen] = useState(false);
  const [seeding, setSeeding] = useState(false);
  const [state, setState] = useState(readDemoState);

  function change(changes: DemoState) {
    const next = { ...state, ...changes };
    setState(next);
    writeDemoState(next);
    void relay('setConditions', next);
  }

  async function seed(count: number) {
    setSeeding(true);
    await storeHistory(await openDatabase(await openSql(), () => crypto.randomUUID()), count);
    location.reload();
  }

  async function resetBilling() {
    change({ billing: 'works' });
    await forgetPurchase();
    location.reload();
  }

  return (
    <aside className={`dev dev-${mode}`}>
      <button className="dev-banner" aria-expanded={open} onClick={() => setOpen(!open)}>
        {mode === 'demo' ? 'Demo network' : 'Real network'}
      </button>
      {open && (
        <div className="dev-panel">
          {mode === 'demo' && (
            <fieldset>
              <legend>Plant in 192.168.1.0/24. No packet leaves this computer.</legend>
              {entriesOf(CONDITION_LABELS).map(([key, label]) => (
                <label key={key}>
                  <input
                    type="checkbox"
                    checked={Boolean(state[key])}
                    onChange={() => change({ [key]: !state[key] })}
                  />
                  {label}
                </label>
              ))}
            </fieldset>
          )}
          <fieldset>
            <legend>Store. It takes no money.</legend>
            {entriesOf(BILLING_LABELS).map(([billing, label]) => (
              <label key={billing}>
                <input
                  type="radio"
                  name="billing"
                  checked={(state.billing ?? 'works') === billing}
                  onChange={() => change({ billing })}
                />
                {label}
              </label>
            ))}
          </fieldset>
          {mode === 'demo' &&
            [50, 500].map((count) => (
              <button key={count} disabled={seeding} onClick={() => seed(count)}>
                Store {count} scans
              </button>
            ))}
          <button onClick={resetBilling}>Reset billing</button>
          <button onClick={() => setOpen(false)}>Close panel</button>
        </div>
      )}
    </aside>
  );
}
