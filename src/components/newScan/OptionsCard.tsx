import { useState, type ComponentProps, type PropsWithChildren } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AddressPlan } from '../../core/forms/scanPlan';
import type { ScanForm } from '../../core/forms/schemas';
import { TEXT_LIMITS } from '../../core/limits';
import { useCreate } from '../../hooks/useCreate';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useProjectName } from '../../hooks/useProjectName';
import { space } from '../../theme/metrics';
import { RowCard } from '../common/Card';
import { ADDRESS_INPUT, Field } from '../common/Field';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Hint } from '../common/SectionTitle';
import { ProjectPicker } from '../projects/ProjectPicker';
import { ProbeFields } from './ProbeFields';

/** A row that opens to show its fields. It can't hide one that has an error. */
function Expander({
  faulty,
  children,
  ...row
}: PropsWithChildren<ComponentProps<typeof Row> & { faulty: boolean }>) {
  const [open, setOpen] = useState(false);
  if (faulty && !open) setOpen(true);
  return (
    <>
      <Row {...row} expanded={open} onPress={() => setOpen(!open)} />
      {open && <View style={styles.fields}>{children}</View>}
    </>
  );
}

interface Props {
  projectId: string | null;
  plan: AddressPlan;
  /** Null while either number is unusable. */
  probe: { timeoutMs: number; concurrency: number } | null;
  onPickProject(projectId: string | null): void;
}

export function OptionsCard({ projectId, plan, probe, onPickProject }: Props) {
  const { t } = useTranslation();
  const { control } = useFormContext<ScanForm>();
  const { locked, gate } = usePremiumGate();
  const projectName = useProjectName();
  const createProject = useCreate('ProjectEditor', onPickProject);
  const [picking, setPicking] = useState(false);

  return (
    <>
      <RowCard>
        <Row
          icon="business-outline"
          title={t('project.title')}
          value={!locked && projectName(projectId)}
          locked={locked}
          onPress={() => gate(() => setPicking(true))}
        />
        <Expander
          icon="remove-circle-outline"
          title={t('newScan.leaveOut')}
          value={plan.leftOut > 0 ? t('newScan.leftOut', { amount: plan.leftOut }) : t('common.none')}
          faulty={!plan.listReadable}
        >
          <Field
            control={control}
            name="exclude"
            label={t('newScan.leaveOutList')}
            limit={TEXT_LIMITS.addressList}
            multiline
            hint={<Hint>{t('newScan.leaveOutHint')}</Hint>}
            {...ADDRESS_INPUT}
          />
          {plan.idleItems.length > 0 && (
            <Notice text={t('newScan.outsideTarget', { items: plan.idleItems.join(', ') })} />
          )}
        </Expander>
        <Expander
          icon="options-outline"
          title={t('newScan.advanced')}
          value={probe && t('probe.summary', { timeout: probe.timeoutMs, concurrency: probe.concurrency })}
          faulty={!probe}
        >
          <ProbeFields control={control} />
        </Expander>
      </RowCard>
      {picking && (
        <ProjectPicker
          title={t('project.title')}
          chosenId={projectId}
          onPick={onPickProject}
          onNew={createProject}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: space.l, paddingBottom: space.l, gap: space.m },
});
