import type { Services } from '../services';
import { phoneDocuments } from './documents';
import { phoneFiles } from './files';
import { phoneNetwork } from './network';
import { phoneProber } from './prober';
import { openExpoSql } from './sqlite';

/** A phone's real services. There is no store `Billing` and no `NameResolver` among them. */
export const phoneServices: Services = {
  openSql: () => openExpoSql('portcall.db'),
  prober: phoneProber,
  network: phoneNetwork,
  files: phoneFiles,
  documents: phoneDocuments,
};
