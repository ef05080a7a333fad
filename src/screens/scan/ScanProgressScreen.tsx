import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Gone } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { ProgressList } from '../../components/progress/ProgressList';
import { ScanControls } from '../../components/progress/ScanControls';
import { isUnfinished } from '../../core/scanning/lifecycle';
import { useLiveScan } from '../../hooks/useScanRecord';
import { useScan } from '../../hooks/useStored';
import type { ScreenProps } from '../../navigation/routes';

export function ScanProgressScreen({ navigation, route }: ScreenProps<'ScanProgress'>) {
  const { t } = useTranslation();
  const { scanId } = route.params;
  const scan = useLiveScan(useScan(scanId).data, { trackCounters: false });

  const shouldOpenResults = useIsFocused() && scan && !isUnfinished(scan);
  useEffect(() => {
    if (shouldOpenResults) navigation.replace('Results', { scanId });
  }, [shouldOpenResults, navigation, scanId]);

  if (scan === null) return <Gone title={t('progress.title')} />;
  return (
    <Screen title={t('progress.title')} footer={scan && <ScanControls scan={scan} />}>
      <ProgressList scanId={scanId} />
    </Screen>
  );
}
