import type { TFunction } from 'i18next';
import { readProblem } from '../core/forms/fields';

/** A field's validation message in the user's language. */
export function problemText(t: TFunction, message: string): string {
  const { key, values, item } = readProblem(message);
  const text = t(key, { ...values });
  return item ? `${item}: ${text}` : text;
}
