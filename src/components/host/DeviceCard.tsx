import { useTranslation } from 'react-i18next';
import type { DeviceDetails } from '../../core/devices/device';
import type { DeviceForm } from '../../core/forms/schemas';
import { useAction } from '../../hooks/useAction';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useProjectName } from '../../hooks/useProjectName';
import { useWrite } from '../../hooks/useStored';
import { useStack } from '../../navigation/routes';
import { saveDevice } from '../../storage/devices';
import { BadgeList } from '../common/Badge';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';

interface Props {
  projectId: string | null;
  ip: string;
  details: DeviceDetails;
}

export function DeviceCard({
  projectId,
  ip,
  details: { name, manufacturer, tags, note, neverProbe },
}: Props) {
  const { t } = useTranslation();
  const stack = useStack();
  const write = useWrite();
  const projectName = useProjectName();
  const { locked, gate } = usePremiumGate();
  const edit = (field: keyof DeviceForm) => stack.navigate('DeviceEditor', { projectId, ip, field });
  const [toggleMark] = useAction(() =>
    write((sql) => saveDevice(sql, { projectId, ip }, { neverProbe: !neverProbe })),
  );
  const add = t('common.add');

  return (
    <RowCard>
      <Row icon="text-outline" title={t('device.name')} value={name ?? add} onPress={() => edit('name')} />
      <Row
        icon="construct-outline"
        title={t('device.manufacturer')}
        value={manufacturer ?? add}
        onPress={() => edit('manufacturer')}
      />
      <Row
        icon="pricetags-outline"
        title={t('device.tags')}
        value={tags.length > 0 ? <BadgeList tone="action" labels={tags} /> : add}
        onPress={() => edit('tags')}
      />
      <Row
        icon="document-text-outline"
        title={t('device.note')}
        detail={note}
        value={!note && !locked && add}
        locked={locked}
        onPress={() => gate(() => edit('note'))}
      />
      <Row
        choice="checkbox"
        checked={neverProbe}
        title={t('device.neverProbe')}
        detail={t('device.neverProbeHint', { project: projectName(projectId) })}
        onPress={toggleMark}
      />
    </RowCard>
  );
}
