import { showMessage } from 'react-native-flash-message';
import { openExpoSql } from '../../src/platform/sqlite';
import type { Services } from '../../src/services';
import type { RelayCalls } from '../relay/protocol';
import { createLocalBilling } from '../standIns/localBilling';
import { browserDocuments, browserFiles } from './browserFiles';
import { readDemoState } from './demoState';
import type { Relay } from './relayClient';

let claimed = false;

/** A browser lends SQLite's files to one tab at a time. The wait lets a reloading page let go of them. */
const claimDatabase = () =>
  new Promise<true>((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(2000) }, () => new Promise(() => resolve(true)))
      .catch(() => reject(new Error('Portcall is open in another tab. Close that tab, then try again.')));
  });

export const browserServices = (
  relay: Relay,
  { mode, maxPendingSockets }: RelayCalls['hello'][1],
): Services => ({
  async openSql() {
    claimed ||= await claimDatabase();
    const connection = await openExpoSql(`portcall-${mode}.db`);
    performance.mark('database open');
    return connection;
  },
  prober: { maxPendingSockets, probe: (request, signal) => relay('probe', request, signal) },
  network: {
    status: () => relay('network', null).catch(() => ({ connected: false, kind: 'other', address: null })),
    openSettings: async () => showMessage({ message: 'A phone opens its system settings here.' }),
  },
  nameResolver: { lookup: (ip) => relay('lookup', ip) },
  billing: createLocalBilling(() => (navigator.onLine ? (readDemoState().billing ?? 'works') : 'fails')),
  files: browserFiles,
  documents: browserDocuments(relay),
});
