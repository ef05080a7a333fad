import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { Button, IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Feature } from '../../components/common/Feature';
import { Gone, Loaded } from '../../components/common/Loaded';
import { Notice } from '../../components/common/Notice';
import { Page, Screen } from '../../components/common/Screen';
import { Hint, SectionTitle } from '../../components/common/SectionTitle';
import { toast } from '../../components/common/Toasts';
import { DeviceCard } from '../../components/host/DeviceCard';
import { PortsCard } from '../../components/host/PortsCard';
import { Meanings } from '../../components/results/Meanings';
import { WithScan } from '../../components/scans/WithScan';
import { hostRows, type HostRow } from '../../core/results/hostRows';
import type { Scan } from '../../core/scanning/scan';
import { useAction } from '../../hooks/useAction';
import { useScanAgain } from '../../hooks/useScanAgain';
import { usePortResults } from '../../hooks/useStored';
import type { ScreenProps } from '../../navigation/routes';

function HostDetail({ scan, row: { ip, name, host, details, isPhone } }: { scan: Scan; row: HostRow }) {
  const { t } = useTranslation();
  const ports = usePortResults(scan.id, ip);
  const [checkAgain] = useScanAgain(scan, ip);
  const [copy] = useAction(async () => {
    if (await setStringAsync(ip)) toast(t('host.copied', { ip }));
  });
  const lookedUp = t(`host.source.${host.nameSource}`);
  const source = details.name
    ? [t('host.typedName'), host.name && `${lookedUp}: ${host.name}`].filter(Boolean).join('\n')
    : lookedUp;

  return (
    <Screen
      title={ip}
      mono
      trailing={
        <>
          <Meanings />
          <IconButton icon="copy-outline" label={t('host.copy')} onPress={copy} />
        </>
      }
      footer={
        <>
          {details.neverProbe && <Hint centred>{t('host.marked')}</Hint>}
          <Button
            look="tinted"
            icon="refresh"
            label={t('host.checkAgain')}
            disabled={details.neverProbe}
            onPress={checkAgain}
            once
          />
        </>
      }
    >
      <Page>
        <Card>
          <Feature
            icon={isPhone ? 'phone-portrait-outline' : 'hardware-chip-outline'}
            tone="good"
            title={name ?? t(isPhone ? 'host.thisPhone' : 'host.unnamed')}
            body={source}
            badge={<Badge tone="good" label={t('figures.active')} />}
          />
        </Card>
        {host.caveat && (
          <Notice
            title={t('host.partly')}
            text={t(`results.caveat.${host.caveat}.body`, { addresses: ip })}
          />
        )}
        <SectionTitle title={t('device.title')} />
        <DeviceCard projectId={scan.projectId} ip={ip} details={details} />
        <SectionTitle title={t('portSet.ports')} />
        <Loaded queries={[ports]}>
          {(results) => <PortsCard results={results} ports={scan.portsSnapshot} />}
        </Loaded>
      </Page>
    </Screen>
  );
}

export function HostDetailScreen({ route: { params } }: ScreenProps<'HostDetail'>) {
  return (
    <WithScan scanId={params.scanId} title={params.ip}>
      {(record) => {
        const [row] = hostRows({ ...record, hosts: record.hosts.filter(({ ip }) => ip === params.ip) });
        return row ? <HostDetail scan={record.scan} row={row} /> : <Gone title={params.ip} />;
      }}
    </WithScan>
  );
}
