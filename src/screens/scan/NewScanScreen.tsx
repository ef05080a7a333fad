import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Loaded } from '../../components/common/Loaded';
import { Page, Screen } from '../../components/common/Screen';
import { Hint } from '../../components/common/SectionTitle';
import { MarksSection } from '../../components/newScan/MarksSection';
import { OptionsCard } from '../../components/newScan/OptionsCard';
import { PortsSection } from '../../components/newScan/PortsSection';
import { TargetSection } from '../../components/newScan/TargetSection';
import type { Mark } from '../../core/devices/marks';
import { planAddresses, probeSettings, scanRequest } from '../../core/forms/scanPlan';
import { portSetOrDefault, type PortSet } from '../../core/ports/portSet';
import type { Project } from '../../core/projects/project';
import { longestScanMs } from '../../core/scanning/estimates';
import type { SavedTarget } from '../../core/targets/savedTarget';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useScanForm } from '../../hooks/useScanForm';
import { useMarks, usePortSets, useProjects, useTargets } from '../../hooks/useStored';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useWords } from '../../providers/WordsProvider';
import { useAppSelector } from '../../store';

interface Props extends ScreenProps<'NewScan'> {
  projects: Project[];
  targets: SavedTarget[];
  sets: PortSet[];
  marks: Mark[];
}

function NewScan({ navigation, route, projects, targets, sets, marks }: Props) {
  const { t } = useTranslation();
  const { roughly } = useWords();
  const { scanner, prober } = useServices();
  const network = useNetworkStatus();
  const running = useAppSelector(({ live }) => live.scan?.status === 'running');
  const { form, values, fill, pickProject, pickTarget } = useScanForm(route.params, projects, targets);
  const { dirtyFields } = form.formState;
  const liftGuard = useLeaveGuard(Boolean(dirtyFields.target || dirtyFields.exclude));

  const portSet = portSetOrDefault(sets, values.portSetId);
  const ports = scanRequest(values, portSet).portsSnapshot.length;
  const plan = planAddresses(values, marks);
  const probe = probeSettings(values);

  const [start, starting] = useAction(() =>
    form.handleSubmit(async (valid) => {
      const { id } = await scanner.start(scanRequest(valid, portSet));
      liftGuard();
      navigation.replace('ScanProgress', { scanId: id });
    })(),
  );

  function findRefusal() {
    if (network?.connected === false) return 'noNetwork';
    if (running && !starting) return 'busy';
    if (ports === 0) return 'noPorts';
    return plan.target && plan.hosts === 0 ? 'noAddresses' : null;
  }
  const refusal = findRefusal();
  const ready = !refusal && plan.target && plan.listReadable && probe;

  return (
    <Screen
      title={t('newScan.title')}
      footer={
        <>
          {refusal && (
            <AppText role="alert" size="small" strong centred color="warning">
              {t(`refusal.${refusal}`)}
            </AppText>
          )}
          {ready && (
            <Hint centred>
              {t('newScan.estimate', {
                hosts: t('scans.hosts', { count: plan.hosts }),
                time: roughly(
                  longestScanMs(plan.hosts, ports, { ...probe, maxPendingSockets: prober.maxPendingSockets }),
                ),
              })}
            </Hint>
          )}
          <Button
            icon="play"
            label={t('newScan.start')}
            disabled={!ready}
            busy={starting}
            onPress={start}
            once
          />
        </>
      }
    >
      <FormProvider {...form}>
        <Page>
          <TargetSection phoneAddress={network?.address ?? null} fill={fill} onPickSaved={pickTarget} />
          <PortsSection sets={sets} portSet={portSet} unticked={values.unticked} fill={fill} />
          <OptionsCard projectId={values.projectId} plan={plan} probe={probe} onPickProject={pickProject} />
          {plan.marks.length > 0 && (
            <MarksSection
              marks={plan.marks}
              projectId={values.projectId}
              includedMarks={values.includedMarks}
              fill={fill}
            />
          )}
        </Page>
      </FormProvider>
    </Screen>
  );
}

export function NewScanScreen(props: ScreenProps<'NewScan'>) {
  const { t } = useTranslation();
  return (
    <Loaded title={t('newScan.title')} queries={[useProjects(), useTargets(), usePortSets(), useMarks()]}>
      {(projects, targets, sets, marks) => (
        <NewScan {...props} projects={projects} targets={targets} sets={sets} marks={marks} />
      )}
    </Loaded>
  );
}
