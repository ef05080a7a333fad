import { useTranslation } from 'react-i18next';
import { markedAddresses, type Mark } from '../../core/devices/marks';
import type { ScanForm } from '../../core/forms/schemas';
import { toggled } from '../../core/lists';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useProjectName } from '../../hooks/useProjectName';
import { useWrite } from '../../hooks/useStored';
import { saveDevice } from '../../storage/devices';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { CardBody, RowCard } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { Wrap } from '../common/Layout';
import { Hint, SectionTitle } from '../common/SectionTitle';

interface Props extends Pick<ScanForm, 'projectId' | 'includedMarks'> {
  marks: readonly Mark[];
  fill(choices: Partial<ScanForm>): void;
}

/** The "Never probe" marks that concern this scan. */
export function MarksSection({ marks, projectId, includedMarks, fill }: Props) {
  const { t } = useTranslation();
  const projectName = useProjectName();
  const confirm = useConfirm();
  const write = useWrite();
  const [clear] = useAction(async (mark: Mark) => {
    const body = t('marks.clearBody', { ip: mark.ip, project: projectName(mark.projectId) });
    if (await confirm(t('marks.clearTitle'), body, t('marks.clear')))
      await write((sql) => saveDevice(sql, mark, { neverProbe: false }));
  });
  const leftOut = markedAddresses(marks, { projectId, includedMarks });

  return (
    <>
      <SectionTitle title={t('device.neverProbe')} />
      <RowCard>
        {marks.map((mark) => (
          <CardBody key={`${mark.projectId} ${mark.ip}`}>
            <Wrap spread>
              <AppText mono strong>
                {mark.ip}
              </AppText>
              {leftOut.has(mark.ip) ? (
                <Badge label={t('scope.leftOut')} />
              ) : (
                <Badge tone="warning" label={t('marks.included')} />
              )}
            </Wrap>
            <Hint>{t('marks.markedIn', { project: projectName(mark.projectId) })}</Hint>
            <ChipRow>
              {mark.projectId !== projectId && (
                <Chip
                  role="checkbox"
                  label={t('marks.include')}
                  checked={includedMarks.includes(mark.ip)}
                  onPress={() => fill({ includedMarks: toggled(includedMarks, mark.ip) })}
                />
              )}
              <Chip icon="close" label={t('marks.clear')} onPress={() => clear(mark)} />
            </ChipRow>
          </CardBody>
        ))}
      </RowCard>
    </>
  );
}
