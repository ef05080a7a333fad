import type { Billing } from './billing';
import type { DocumentService } from './documents';
import type { FileService } from './files';
import type { NameResolver } from './nameResolver';
import type { NetworkService } from './network';
import type { Prober } from './prober';
import type { SqlConnection } from './sql';

/** Everything that an entry point hands to the app. */
export interface Services {
  openSql(): Promise<SqlConnection>;
  prober: Prober;
  network: NetworkService;
  files: FileService;
  documents: DocumentService;
  /** Without one, hosts have no looked-up names. */
  nameResolver?: NameResolver;
  /** Without one, the app is free and nothing can be bought. */
  billing?: Billing;
}
