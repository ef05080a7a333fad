import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/Card';
import { ChipChoice } from '../../components/common/Chip';
import { Wrap } from '../../components/common/Layout';
import { Loaded } from '../../components/common/Loaded';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Page, Screen } from '../../components/common/Screen';
import { Hint, SectionTitle } from '../../components/common/SectionTitle';
import { ChosenScans } from '../../components/export/ChosenScans';
import type { Logo } from '../../core/reports/logo';
import { HOST_ORDERS } from '../../core/results/hostRows';
import { useAction } from '../../hooks/useAction';
import { useExport } from '../../hooks/useExport';
import { useLogo } from '../../hooks/useLogo';
import type { ScreenProps } from '../../navigation/routes';
import { useSettings } from '../../providers/SettingsProvider';

function Export({ navigation, route: { params }, logo }: ScreenProps<'Export'> & { logo: Logo | null }) {
  const { t } = useTranslation();
  const { comparison = false } = params;
  const [scanIds, setScanIds] = useState(params.scanIds);
  const [{ exportOrder, exportCover, exportCompany, companyName }, updateSettings] = useSettings();
  const [remember] = useAction(updateSettings);
  const { generate, busy, failure } = useExport(scanIds, comparison, logo);
  const nothing = scanIds.length === 0;

  return (
    <Screen
      title={t(comparison ? 'export.comparison' : 'export.title')}
      footer={
        <>
          {failure && <Notice urgent tone="danger" text={failure} />}
          {nothing && <Hint centred>{t('export.nothing')}</Hint>}
          <Wrap>
            {!comparison && (
              <Button
                look="tinted"
                label={t('export.csv')}
                disabled={nothing || busy}
                onPress={() => generate('csv')}
                once
              />
            )}
            <Button
              icon="document-outline"
              label={t('export.pdf')}
              disabled={nothing}
              busy={busy}
              onPress={() => generate('pdf')}
              once
            />
          </Wrap>
        </>
      }
    >
      <Page>
        <SectionTitle title={t('export.scans')} />
        <ChosenScans scanIds={scanIds} onChange={comparison ? undefined : setScanIds} />
        {!comparison && (
          <>
            <SectionTitle title={t('results.sortBy')} />
            <ChipChoice
              label={t('results.sortBy')}
              options={HOST_ORDERS}
              value={exportOrder}
              labelOf={(order) => t(`results.order.${order}`)}
              onChange={(order) => remember({ exportOrder: order })}
            />
          </>
        )}
        <SectionTitle title={t('export.layout')} />
        <RowCard>
          <Row
            choice="checkbox"
            checked={exportCover}
            title={t('export.cover')}
            detail={t('export.coverHint')}
            onPress={() => remember({ exportCover: !exportCover })}
          />
          <Row
            choice="checkbox"
            checked={exportCompany}
            title={t('export.company')}
            detail={t('export.companyHint')}
            onPress={() => remember({ exportCompany: !exportCompany })}
          />
          <Row
            icon="briefcase-outline"
            title={t('company.title')}
            value={companyName ?? t('common.add')}
            onPress={() => navigation.navigate('Company')}
          />
        </RowCard>
      </Page>
    </Screen>
  );
}

export function ExportScreen(props: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  return (
    <Loaded title={t('export.title')} queries={[useLogo()]}>
      {(logo) => <Export {...props} logo={logo} />}
    </Loaded>
  );
}
