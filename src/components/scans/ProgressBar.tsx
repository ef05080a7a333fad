import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { percentDone } from '../../core/scanning/lifecycle';
import type { ScanSummary } from '../../core/scanning/summary';
import { usePalette } from '../../theme/usePalette';

export function ProgressBar({ scan, height }: { scan: ScanSummary; height: number }) {
  const { t } = useTranslation();
  const { accent, divider } = usePalette();
  const percent = percentDone(scan);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress.title')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar
        progress={percent / 100}
        width={null}
        height={height}
        borderRadius={height / 2}
        borderWidth={0}
        color={accent}
        unfilledColor={divider}
        animated={false}
      />
    </View>
  );
}
