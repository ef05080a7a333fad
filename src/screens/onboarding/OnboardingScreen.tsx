import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Feature } from '../../components/common/Feature';
import { BrandHeader } from '../../components/common/Header';
import { Row } from '../../components/common/Row';
import { Page, Screen } from '../../components/common/Screen';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { useSettings } from '../../providers/SettingsProvider';
import { space } from '../../theme/metrics';

const CARDS = [
  ['authorised', 'shield-checkmark-outline', 'action'],
  ['userStarted', 'hand-left-outline', 'action'],
  ['fragile', 'warning-outline', 'warning'],
] as const;

export function OnboardingScreen({ navigation, route }: ScreenProps<'Onboarding' | 'SafetyReplay'>) {
  const { t } = useTranslation();
  const [, updateSettings] = useSettings();
  const [agreed, setAgreed] = useState(false);
  const [accept] = useAction(async () => {
    await updateSettings({ safetyAccepted: true });
    if (route.name === 'SafetyReplay') navigation.goBack();
  });

  return (
    <Screen
      footer={
        <>
          <View style={styles.pledge}>
            <Row
              choice="checkbox"
              checked={agreed}
              title={t('onboarding.pledge')}
              onPress={() => setAgreed(!agreed)}
            />
          </View>
          <Button label={t('onboarding.continue')} disabled={!agreed} onPress={accept} />
        </>
      }
    >
      <Page
        banner={
          <BrandHeader>
            <AppText color="onHeader">{t('onboarding.intro')}</AppText>
          </BrandHeader>
        }
      >
        {CARDS.map(([topic, icon, tone]) => (
          <Card key={topic}>
            <Feature
              icon={icon}
              tone={tone}
              title={t(`onboarding.card.${topic}.title`)}
              body={t(`onboarding.card.${topic}.body`)}
            />
          </Card>
        ))}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ pledge: { marginHorizontal: -space.l } });
