import { boolean, number, object, string, type InferType } from 'yup';
import { HOST_ORDERS } from './results/hostRows';
import { CONCURRENCY, TIMEOUT_MS } from './scanning/scan';

export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['system', 'en', 'de'] as const;

const within = (range: { min: number; max: number; default: number }) =>
  number().integer().min(range.min).max(range.max).default(range.default);

const schema = object({
  safetyAccepted: boolean().default(false),
  timeoutMs: within(TIMEOUT_MS),
  concurrency: within(CONCURRENCY),
  theme: string().oneOf(THEMES).default('system'),
  language: string().oneOf(LANGUAGES).default('system'),
  companyName: string().nullable().default(null),
  companyAddressBlock: string().nullable().default(null),
  /** Relative to the app's own folder: the file's name. */
  logoUri: string().nullable().default(null),
  premiumCached: boolean().default(false),
  premiumCheckedAt: number().nullable().default(null),
  premiumSeenAt: number().nullable().default(null),
  premiumAgeMs: number().default(0),
  exportOrder: string().oneOf(HOST_ORDERS).default('ip'),
  exportCover: boolean().default(true),
  exportCompany: boolean().default(true),
});

export type Settings = InferType<typeof schema>;

/** Settings from stored JSON. A value that is missing or unusable gets its default, and the rest are kept. */
export function readSettings(json: string | null): Settings {
  let stored: object = {};
  try {
    stored = Object(JSON.parse(json ?? '{}'));
  } catch {
    // Nothing of it can be read, so every value gets its default.
  }
  const usable = Object.entries(stored).filter(([key, value]) => schema.isValidSync({ [key]: value }));
  return schema.cast(Object.fromEntries(usable));
}
