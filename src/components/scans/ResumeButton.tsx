import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanSummary } from '../../core/scanning/summary';
import { useResume } from '../../hooks/useResume';
import { Button } from '../common/Button';

interface Props extends Pick<ComponentProps<typeof Button>, 'look' | 'compact'> {
  scan: ScanSummary;
  onResumed?(): void;
}

export function ResumeButton({ scan, onResumed, ...button }: Props) {
  const { t } = useTranslation();
  const [resume] = useResume(scan, onResumed);
  return <Button icon="play" label={t('resume.action')} onPress={resume} once {...button} />;
}
