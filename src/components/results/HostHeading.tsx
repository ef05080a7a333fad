import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { HostRow } from '../../core/results/hostRows';
import { AppText } from '../common/AppText';
import { Wrap } from '../common/Layout';
import { Hint } from '../common/SectionTitle';

/** A host's address with its badges, over its name and manufacturer. */
export function HostHeading({ row, children }: PropsWithChildren<{ row: HostRow }>) {
  const known = [row.name, row.details.manufacturer].filter(Boolean).join(' · ');
  return (
    <View>
      <Wrap spread>
        <AppText mono strong testID="host-ip">
          {row.ip}
        </AppText>
        {children}
      </Wrap>
      {known !== '' && <Hint>{known}</Hint>}
    </View>
  );
}
