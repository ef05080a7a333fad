import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button, IconButton } from '../../components/common/Button';
import { CardBody, RowCard } from '../../components/common/Card';
import { Chip, ChipRow } from '../../components/common/Chip';
import { Feature } from '../../components/common/Feature';
import { Wrap } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Page, Screen } from '../../components/common/Screen';
import { Hint } from '../../components/common/SectionTitle';
import { usePurchases } from '../../hooks/usePurchases';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store';

const FEATURES = [
  ['projects', 'business-outline'],
  ['portSets', 'options-outline'],
  ['compare', 'git-compare-outline'],
  ['notes', 'document-text-outline'],
  ['export', 'share-outline'],
] as const;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { premium } = useServices();
  const { buy, restore, busy, setback } = usePurchases();
  const [pickedId, setPickedId] = useState<string>();
  const {
    data: packages = [],
    isFetching,
    refetch,
  } = useQuery({ queryKey: ['packages'], queryFn: () => premium?.packages() ?? [], gcTime: 0 });
  const picked = packages.find(({ id }) => id === pickedId) ?? packages[0];

  const active = useAppSelector((state) => state.premium.active);
  useEffect(() => {
    if (active) navigation.goBack();
  }, [active, navigation]);

  function offer() {
    if (!premium) return <Notice tone="action" text={t('premium.unavailable')} />;
    if (isFetching) return <Hint centred>{t('premium.asking')}</Hint>;
    if (packages.length === 0) {
      return (
        <Notice urgent text={t('premium.noPackages')}>
          <ChipRow>
            <Chip icon="refresh" label={t('common.retry')} onPress={refetch} />
          </ChipRow>
        </Notice>
      );
    }
    return (
      <RowCard>
        {packages.map(({ id, title, price }) => (
          <Row
            key={id}
            choice="radio"
            checked={id === picked?.id}
            title={title}
            value={<AppText strong>{price}</AppText>}
            onPress={() => setPickedId(id)}
          />
        ))}
      </RowCard>
    );
  }

  return (
    <Screen
      title={t('premium.title')}
      leading={
        <IconButton icon="close" tone="neutral" label={t('common.close')} onPress={navigation.goBack} />
      }
      footer={
        premium && (
          <>
            {setback && <Notice urgent text={setback} />}
            <Wrap>
              <Button look="tinted" label={t('premium.restore')} disabled={busy} onPress={restore} />
              <Button
                label={t('premium.buy')}
                disabled={!picked}
                busy={busy}
                onPress={() => picked && buy(picked.id)}
                once
              />
            </Wrap>
          </>
        )
      }
    >
      <Page>
        <AppText size="title">{t('premium.headline')}</AppText>
        <RowCard>
          {FEATURES.map(([feature, icon]) => (
            <CardBody key={feature}>
              <Feature
                icon={icon}
                title={t(`premium.feature.${feature}.title`)}
                body={t(`premium.feature.${feature}.body`)}
              />
            </CardBody>
          ))}
        </RowCard>
        {offer()}
      </Page>
    </Screen>
  );
}
