import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { RowCard } from '../../components/common/Card';
import { ChipChoice } from '../../components/common/Chip';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Page, Screen } from '../../components/common/Screen';
import { Hint, SectionTitle } from '../../components/common/SectionTitle';
import { LapseNotice } from '../../components/premium/LapseNotice';
import { LANGUAGES, THEMES } from '../../core/settings';
import { useAction } from '../../hooks/useAction';
import { usePurchases } from '../../hooks/usePurchases';
import { useStack } from '../../navigation/routes';
import { useSettings } from '../../providers/SettingsProvider';
import { useAppSelector } from '../../store';

export function SettingsScreen() {
  const { t } = useTranslation();
  const stack = useStack();
  const [settings, updateSettings] = useSettings();
  const [change] = useAction(updateSettings);
  const { active, endsAt } = useAppSelector(({ premium }) => premium);
  const { restore, busy, setback } = usePurchases();

  return (
    <Screen tab title={t('tabs.settings')}>
      <Page>
        <RowCard>
          <Row
            icon="speedometer-outline"
            title={t('settings.scanDefaults')}
            value={t('probe.summary', { timeout: settings.timeoutMs, concurrency: settings.concurrency })}
            onPress={() => stack.navigate('ScanDefaults')}
          />
          <Row
            icon="briefcase-outline"
            title={t('company.title')}
            value={settings.companyName ?? t('common.add')}
            onPress={() => stack.navigate('Company')}
          />
        </RowCard>

        <SectionTitle title={t('settings.theme')} />
        <ChipChoice
          label={t('settings.theme')}
          options={THEMES}
          value={settings.theme}
          labelOf={(theme) => t(`settings.choice.${theme}`)}
          onChange={(theme) => change({ theme })}
        />
        <SectionTitle title={t('settings.language')} />
        <ChipChoice
          label={t('settings.language')}
          options={LANGUAGES}
          value={settings.language}
          labelOf={(language) => t(`settings.choice.${language}`)}
          onChange={(language) => change({ language })}
        />

        <SectionTitle title={t('settings.purchases')} />
        {endsAt !== null && <LapseNotice endsAt={endsAt} />}
        <RowCard>
          {active ? (
            <Row
              icon="star-outline"
              title={t('premium.title')}
              value={<Badge tone="good" label={t('figures.active')} />}
            />
          ) : (
            <Row
              icon="star-outline"
              title={t('premium.title')}
              value={t('premium.see')}
              onPress={() => stack.navigate('Paywall')}
            />
          )}
          <Row
            icon="refresh"
            title={t('settings.restore')}
            value={busy && t('premium.asking')}
            immediate
            onPress={restore}
          />
        </RowCard>
        {setback && <Notice urgent text={setback} />}

        <SectionTitle title={t('settings.about')} />
        <RowCard>
          <Row
            icon="shield-checkmark-outline"
            title={t('settings.replay')}
            onPress={() => stack.navigate('SafetyReplay')}
          />
          <Row
            icon="information-circle-outline"
            title={t('settings.version')}
            value={Constants.expoConfig?.version}
          />
        </RowCard>
        <Hint centred>{t('settings.privacy')}</Hint>
      </Page>
    </Screen>
  );
}
