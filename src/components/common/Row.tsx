import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { space, TOUCH_TARGET } from '../../theme/metrics';
import { AppText } from './AppText';
import { LockBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Fill, Inline, Wrap } from './Layout';
import { Touch } from './Touch';

const MARKS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
} as const;

interface Props {
  title: string;
  /** Under the title. */
  detail?: string | null;
  /** At the end of the title's line. */
  value?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  onPress?(): unknown;
  /** Makes the row a checkbox or a radio button. */
  choice?: keyof typeof MARKS;
  checked?: boolean;
  /** For a row that opens a section below itself. */
  expanded?: boolean;
  /** For a row that does its work at once, and so has no arrow. */
  immediate?: boolean;
  locked?: boolean;
}

export function Row({
  title,
  detail,
  value,
  icon,
  tone,
  onPress,
  choice,
  checked,
  expanded,
  immediate,
  locked,
}: Props) {
  const arrow = expanded === undefined ? 'chevron-forward' : expanded ? 'chevron-up' : 'chevron-down';
  const content = (
    <Inline gap="m" style={styles.row}>
      {choice && (
        <Icon name={MARKS[choice][checked ? 1 : 0]} tone={checked ? 'action' : 'neutral'} size={24} />
      )}
      {icon && <Icon name={icon} tone={tone} />}
      <Fill>
        <Wrap spread>
          <AppText color={tone}>{title}</AppText>
          {typeof value === 'string' ? (
            <AppText size="label" color="secondary">
              {value}
            </AppText>
          ) : (
            value
          )}
          {locked && <LockBadge />}
        </Wrap>
        {detail ? (
          <AppText size="small" color="secondary">
            {detail}
          </AppText>
        ) : null}
      </Fill>
      {onPress && !choice && !immediate && <Icon name={arrow} size={18} />}
    </Inline>
  );
  if (!onPress) return content;
  return (
    <Touch role={choice} aria-checked={checked} aria-expanded={expanded} onPress={onPress}>
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET + space.xs, paddingHorizontal: space.l, paddingVertical: 10 },
});
