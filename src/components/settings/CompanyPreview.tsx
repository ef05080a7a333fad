import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { logoDataUri, type Logo } from '../../core/reports/logo';
import { lightPalette } from '../../theme/colors';
import { PaletteContext } from '../../theme/usePalette';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Hint } from '../common/SectionTitle';

interface Props {
  name: string;
  address: string;
  logo: Logo | null;
}

/** The company block as a cover shows it: on white paper, whatever the theme. */
export function CompanyPreview({ name, address, logo }: Props) {
  const { t } = useTranslation();
  return (
    <PaletteContext value={lightPalette}>
      <Card testID="company-preview">
        {logo && (
          <Image
            source={{ uri: logoDataUri(logo) }}
            accessibilityLabel={t('company.logo')}
            contentFit="contain"
            contentPosition="left"
            style={styles.logo}
          />
        )}
        {name !== '' && <AppText strong>{name}</AppText>}
        {address !== '' && <Hint>{address}</Hint>}
        {!logo && !name && !address && <Hint>{t('company.emptyPreview')}</Hint>}
      </Card>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ logo: { width: 192, height: 80 } });
