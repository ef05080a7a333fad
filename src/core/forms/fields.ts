import { string } from 'yup';
import { TEXT_LIMITS } from '../limits';
import { CONCURRENCY, TIMEOUT_MS } from '../scanning/scan';
import { parseAddressList } from '../targets/addressList';
import { parseTarget } from '../targets/parseTarget';
import type { TargetProblem } from '../targets/target';

interface FieldProblem {
  key:
    | `targets.${TargetProblem}`
    | `fields.${'required' | 'tooLong' | 'tagTooLong' | 'range' | 'duplicatePort' | 'portCount'}`;
  values?: Record<string, number>;
  /** The item of a list that has the problem. */
  item?: string;
}

/** Form libraries carry an error as one string, so a message key travels with its values as JSON. */
export const problem = (found: FieldProblem) => JSON.stringify(found);
export const readProblem = (message: string) => JSON.parse(message) as FieldProblem;

const text = (max: number) =>
  string()
    .defined()
    .trim()
    .max(max, problem({ key: 'fields.tooLong', values: { max } }));

export const requiredText = (max: number = TEXT_LIMITS.name) =>
  text(max).required(problem({ key: 'fields.required' }));
export const optionalText = (max: number = TEXT_LIMITS.name) => text(max);

/** Its value is the plain digits. */
const wholeNumber = ({ min, max }: { min: number; max: number }) =>
  string()
    .defined()
    .transform((typed: string) =>
      typed
        .normalize('NFKC')
        .trim()
        .replace(/^0+(?=\d)/, ''),
    )
    .test('range', problem({ key: 'fields.range', values: { min, max } }), (digits) => {
      return /^\d+$/.test(digits) && Number(digits) >= min && Number(digits) <= max;
    });

export const probeFields = {
  timeoutMs: wholeNumber(TIMEOUT_MS).transform((typed: string) =>
    typed.replace(/\s*ms$/i, '').replace(/^(\d)[.,' ](\d{3})$/, '$1$2'),
  ),
  concurrency: wholeNumber(CONCURRENCY),
};

export const portField = wholeNumber({ min: 1, max: 65535 });

const checkedBy = (check: (typed: string) => FieldProblem | null) =>
  string()
    .defined()
    .test((typed, context) => {
      const found = check(typed);
      // As a function, so that yup fills in no ${…} of the user's text.
      return found ? context.createError({ message: () => problem(found) }) : true;
    });

export const targetField = checkedBy((typed) => {
  const reading = parseTarget(typed);
  return reading.ok ? null : { key: `targets.${reading.problem}` };
});

export const addressListField = checkedBy((typed) => {
  const reading = parseAddressList(typed);
  return reading.ok ? null : { key: `targets.${reading.problem}`, item: reading.item };
});
