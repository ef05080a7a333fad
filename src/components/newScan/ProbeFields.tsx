import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CONCURRENCY, TIMEOUT_MS } from '../../core/scanning/scan';
import { Field } from '../common/Field';
import { Hint } from '../common/SectionTitle';

const FIELDS = [
  ['timeoutMs', TIMEOUT_MS],
  ['concurrency', CONCURRENCY],
] as const;

export function ProbeFields<Form extends { timeoutMs: string; concurrency: string }>({
  control,
}: {
  control: Control<Form>;
}) {
  const { t } = useTranslation();
  return FIELDS.map(([name, { min, max, default: usual }]) => (
    <Field
      key={name}
      control={control}
      name={name as FieldPath<Form>}
      label={t(`probe.field.${name}.label`)}
      inputMode="numeric"
      hint={<Hint>{t(`probe.field.${name}.hint`, { min, max, usual })}</Hint>}
    />
  ));
}
