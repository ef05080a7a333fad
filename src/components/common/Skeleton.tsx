import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { column, radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Card } from './Card';

export const Skeleton = memo(function Skeleton() {
  const { t } = useTranslation();
  const bar = [styles.bar, { backgroundColor: usePalette().divider }];
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {(['55%', '70%', '40%'] as const).map((width) => (
        <Card key={width}>
          <View style={[bar, { width }]} />
          <View style={bar} />
        </Card>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { ...column, padding: space.l, gap: space.m },
  bar: { height: 18, borderRadius: radius.control },
});
