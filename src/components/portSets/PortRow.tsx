import { memo } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { portField } from '../../core/forms/fields';
import type { PortSetForm } from '../../core/forms/schemas';
import { TEXT_LIMITS } from '../../core/limits';
import { knownPort } from '../../core/ports/catalogue';
import { problemText } from '../../i18n/problems';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Field, FieldError } from '../common/Field';
import { Wrap } from '../common/Layout';
import { Hint } from '../common/SectionTitle';

interface Props extends Pick<UseFormReturn<PortSetForm>, 'control' | 'getValues' | 'setValue'> {
  index: number;
  onRemove(index: number): void;
}

const lookUp = (typed: string) => knownPort(Number(portField.cast(typed)));

export const PortRow = memo(function PortRow({ control, getValues, setValue, index, onRemove }: Props) {
  const { t } = useTranslation();
  const [port, label] = [`entries.${index}.port`, `entries.${index}.label`] as const;
  const errors = useFormState({ control, name: [port, label] }).errors.entries?.[index];
  const known = lookUp(useWatch({ control, name: port }) ?? '');
  const row = index + 1;

  /** A label that the user typed stays. */
  function fillLabel(typed: string) {
    const current = getValues(label);
    const next = lookUp(typed)?.label ?? '';
    if (current === '' || current === known?.label) setValue(label, next, { shouldValidate: next !== '' });
  }

  return (
    <Card testID="port-entry">
      <Wrap style={styles.fields}>
        <View style={styles.port}>
          <Field
            control={control}
            name={port}
            label={t('portSet.port')}
            aria-label={t('portSet.portOfRow', { row })}
            mono
            errorElsewhere
            inputMode="numeric"
            onChangeText={fillLabel}
          />
        </View>
        <View style={styles.label}>
          <Field
            control={control}
            name={label}
            label={t('portSet.label')}
            aria-label={t('portSet.labelOfRow', { row })}
            errorElsewhere
            limit={TEXT_LIMITS.portLabel}
          />
        </View>
        <IconButton
          icon="remove-circle-outline"
          tone="danger"
          label={t('portSet.removeRow', { row })}
          onPress={() => onRemove(index)}
        />
      </Wrap>
      {errors?.port?.message && (
        <FieldError text={`${t('portSet.port')}: ${problemText(t, errors.port.message)}`} />
      )}
      {errors?.label?.message && (
        <FieldError text={`${t('portSet.label')}: ${problemText(t, errors.label.message)}`} />
      )}
      {known?.caution && <Hint>{t(`portSet.caution.${known.caution}`)}</Hint>}
    </Card>
  );
});

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end' },
  port: { flexGrow: 1, flexBasis: 80 },
  label: { flexGrow: 8, flexBasis: 170 },
});
