import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { lastChoices } from '../../core/forms/scanChoices';
import type { ScanForm } from '../../core/forms/schemas';
import { TEXT_LIMITS } from '../../core/limits';
import { networkAround, parseTarget } from '../../core/targets/parseTarget';
import type { SavedTarget } from '../../core/targets/savedTarget';
import type { Target } from '../../core/targets/target';
import { useLatestScan, useWrite } from '../../hooks/useStored';
import { saveTarget } from '../../storage/targets';
import { AppText } from '../common/AppText';
import { Chip, ChipRow } from '../common/Chip';
import { ADDRESS_INPUT, Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Wrap } from '../common/Layout';
import { NameDialog } from '../common/NameDialog';
import { Hint } from '../common/SectionTitle';
import { toast } from '../common/Toasts';
import { SavedTargetsSheet } from './SavedTargetsSheet';

interface Props {
  phoneAddress: string | null;
  fill(choices: Partial<ScanForm>): void;
  onPickSaved(target: SavedTarget): void;
}

function Preview({ target: { totalHosts, first, last } }: { target: Target }) {
  const { t } = useTranslation();
  return (
    <Wrap gap="xs" aria-live="polite" testID="target-preview">
      <Icon name="checkmark-circle" tone="good" size={17} />
      <AppText size="small" color="good" strong>
        {t('scans.hosts', { count: totalHosts })}
      </AppText>
      <AppText size="small" color="good">
        · {first === last ? first : `${first} – ${last}`}
      </AppText>
    </Wrap>
  );
}

export function TargetSection({ phoneAddress, fill, onPickSaved }: Props) {
  const { t } = useTranslation();
  const { control, getValues, trigger } = useFormContext<ScanForm>();
  const write = useWrite();
  const latest = useLatestScan().data;
  const [open, setOpen] = useState<'saved' | 'save' | null>(null);
  const typed = useWatch({ control, name: 'target' });
  const [settled] = useDebounce(typed, 300);
  const reading = parseTarget(typed);
  const ownNetwork = phoneAddress && networkAround(phoneAddress);

  async function save(label: string) {
    const { target, exclude, unticked, portSetId, projectId } = getValues();
    await write((sql) =>
      saveTarget(sql, {
        label,
        projectId,
        portSetId,
        input: target,
        excludeInput: exclude,
        untickedPorts: unticked,
      }),
    );
    toast(t('savedTargets.saved'));
  }

  return (
    <>
      <Field
        control={control}
        name="target"
        label={t('scope.target')}
        limit={TEXT_LIMITS.target}
        placeholder="192.168.1.0/24"
        quiet={typed !== settled}
        hint={reading.ok ? <Preview target={reading.target} /> : <Hint>{t('newScan.targetHint')}</Hint>}
        {...ADDRESS_INPUT}
      />
      <ChipRow>
        {ownNetwork && (
          <Chip icon="wifi" label={t('newScan.thisNetwork')} onPress={() => fill({ target: ownNetwork })} />
        )}
        <Chip label={t('savedTargets.pick')} onPress={() => setOpen('saved')} />
        <Chip
          icon="bookmark-outline"
          label={t('savedTargets.save')}
          onPress={async () => (await trigger(['target', 'exclude'])) && setOpen('save')}
        />
        {latest && (
          <Chip
            icon="time-outline"
            label={t('newScan.last', { target: latest.targetInput })}
            onPress={() => fill(lastChoices(latest, getValues()))}
          />
        )}
      </ChipRow>
      {open === 'saved' && <SavedTargetsSheet onPick={onPickSaved} onClose={() => setOpen(null)} />}
      {open === 'save' && reading.ok && (
        <NameDialog
          title={t('savedTargets.save')}
          initial={reading.target.input}
          onSave={save}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
