import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/common/Button';
import { Surface } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { Placeholder } from '../../components/common/Placeholder';
import { Page, Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { ChangeList } from '../../components/compare/ChangeList';
import { ScanPair } from '../../components/compare/ScanPair';
import { ScanRows } from '../../components/scans/ScanRows';
import { WithScan } from '../../components/scans/WithScan';
import type { Scan } from '../../core/scanning/scan';
import { comparableScans, usualPartner } from '../../core/scanning/summary';
import { useScanAgain } from '../../hooks/useScanAgain';
import { useScanRecord } from '../../hooks/useScanRecord';
import { useScans } from '../../hooks/useStored';
import { useStack, type ScreenProps } from '../../navigation/routes';

function Comparison(pair: ComponentProps<typeof ScanPair>) {
  const { t } = useTranslation();
  const stack = useStack();
  const scanIds = [pair.earlier.id, pair.later.id];
  const exportButton = (
    <IconButton
      icon="share-outline"
      label={t('export.comparison')}
      onPress={() => stack.navigate('Export', { scanIds, comparison: true })}
    />
  );
  return (
    <Screen title={t('compare.title')} trailing={exportButton}>
      <Loaded queries={[useScanRecord(pair.earlier.id), useScanRecord(pair.later.id)]}>
        {(a, b) => a && b && <ChangeList a={a} b={b} header={<ScanPair {...pair} />} />}
      </Loaded>
    </Screen>
  );
}

function Compare({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const [scanAgain] = useScanAgain(scan);
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);
  return (
    <Loaded title={t('compare.title')} queries={[useScans({ targetInput: scan.targetInput })]}>
      {(all) => {
        const others = comparableScans(scan, all);
        const ids = pickedIds ?? [scan.id, usualPartner(scan, all)?.id];
        const [later, earlier] = all.filter(({ id }) => ids.includes(id));
        if (earlier && later) {
          const candidates = all.filter(({ status }) => status === 'completed');
          return (
            <Comparison earlier={earlier} later={later} candidates={candidates} onChange={setPickedIds} />
          );
        }
        const why = t(scan.status === 'completed' ? 'compare.noPartner' : 'compare.notCompleted', {
          target: scan.targetInput,
        });
        return (
          <Screen title={t('compare.title')}>
            <Page>
              <Placeholder icon="git-compare-outline" title={t('compare.nothing')} body={why}>
                <Button icon="refresh" label={t('results.scanAgain')} onPress={scanAgain} once />
              </Placeholder>
              {others.length > 0 && (
                <>
                  <SectionTitle title={t('compare.elsewhere')} />
                  <Surface>
                    <ScanRows
                      choice="radio"
                      scans={others}
                      chosenIds={[]}
                      onPick={(id) => setPickedIds([scan.id, id])}
                    />
                  </Surface>
                </>
              )}
            </Page>
          </Screen>
        );
      }}
    </Loaded>
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { t } = useTranslation();
  return (
    <WithScan scanId={route.params.scanId} title={t('compare.title')}>
      {({ scan }) => <Compare scan={scan} />}
    </WithScan>
  );
}
