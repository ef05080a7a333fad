import { randomUUID } from 'expo-crypto';
import { createPremium } from '../core/premium/premium';
import { createScanner } from '../core/scanning/scanner';
import type { Services } from '../services';
import { openDatabase } from '../storage/database';
import { interruptKilledScans } from '../storage/scans';
import { createScanStore } from '../storage/scanStore';
import type { openSettings } from '../storage/settings';
import { createStore } from '../store';
import { premiumSlice } from '../store/premiumSlice';
import { scanSlice } from '../store/scanSlice';

/** Builds the app's long-lived parts on the services that the entry point handed in. */
export async function openRuntime(services: Services, settings: Awaited<ReturnType<typeof openSettings>>) {
  const database = await openDatabase(await services.openSql(), randomUUID);
  // On a full disk this fails, and the app must still open so that scans can be read and deleted.
  await database.write(interruptKilledScans).catch(() => undefined);

  const store = createStore();
  const scanner = createScanner({ ...services, store: createScanStore(database) });
  scanner.subscribe((event) => store.dispatch(scanSlice.actions.heard(event)));
  const premium =
    services.billing &&
    createPremium(services.billing, settings, (status) =>
      store.dispatch(premiumSlice.actions.changed(status)),
    );
  return { ...services, database, store, scanner, premium };
}
