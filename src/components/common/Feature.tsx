import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import { AppText } from './AppText';
import { IconCircle, type IconName } from './Icon';
import { Fill, Inline, Wrap } from './Layout';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  /** At the end of the title's line. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

/** An icon in its circle, beside a title and a line or two of text. */
export function Feature({ icon, tone, title, body, badge, trailing }: Props) {
  return (
    <Inline gap="m">
      <IconCircle name={icon} tone={tone} />
      <Fill>
        <Wrap spread>
          <AppText strong>{title}</AppText>
          {badge}
        </Wrap>
        <AppText size="label" color="secondary">
          {body}
        </AppText>
      </Fill>
      {trailing}
    </Inline>
  );
}
