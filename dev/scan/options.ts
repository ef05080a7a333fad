import { parseArgs } from 'node:util';
import { ValidationError, type StringSchema } from 'yup';
import { addressListField, portField, probeFields, targetField } from '../../src/core/forms/fields';
import { MAX_PORTS } from '../../src/core/ports/portSet';
import { CONCURRENCY, TIMEOUT_MS } from '../../src/core/scanning/scan';
import { i18n } from '../../src/i18n';
import { problemText } from '../../src/i18n/problems';

function read(field: StringSchema<string>, typed: string, flag?: string): string {
  try {
    return field.validateSync(typed);
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new Error((flag ? `${flag}: ` : '') + problemText(i18n.t, error.message));
  }
}

function readPorts(list: string): number[] {
  const items = list.split(/[\s,;]+/).filter(Boolean);
  const ports = [...new Set(items.map((item) => Number(read(portField, item, `--ports ${item}`))))];
  if (ports.length === 0 || ports.length > MAX_PORTS)
    throw new Error(i18n.t('fields.portCount', { max: MAX_PORTS }));
  return ports;
}

/** Checks the command line by the rules of the app's own forms. Throws the app's own message. */
export function readOptions(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      ports: { type: 'string', multiple: true },
      exclude: { type: 'string', multiple: true },
      timeout: { type: 'string' },
      concurrency: { type: 'string' },
      db: { type: 'string' },
      resume: { type: 'boolean' },
      'dry-run': { type: 'boolean' },
    },
  });
  const { db, resume, ...scope } = values;
  if (resume) {
    if (!db || positionals.length + Object.keys(scope).length > 0)
      throw new Error('--resume takes --db FILE and nothing else.');
    return { file: db, scan: null };
  }
  const { timeout = String(TIMEOUT_MS.default), concurrency = String(CONCURRENCY.default) } = scope;
  return {
    file: db ?? ':memory:',
    scan: {
      dryRun: scope['dry-run'],
      ports: scope.ports && readPorts(scope.ports.join()),
      targetInput: read(targetField, positionals.join(' ')),
      excludeInput: read(addressListField, scope.exclude?.join('\n') ?? '', '--exclude'),
      timeoutMs: Number(read(probeFields.timeoutMs, timeout, '--timeout')),
      concurrency: Number(read(probeFields.concurrency, concurrency, '--concurrency')),
    },
  };
}
