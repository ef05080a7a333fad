import { memo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline, Wrap } from './Layout';
import { Touch } from './Touch';

interface Props {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
  checked?: boolean;
}

export function Chip({ label, onPress, icon, role = 'button', checked }: Props) {
  const { tones, card, border, secondary, onInk } = usePalette();
  const { ink, tint } = tones.action;
  const [color, backgroundColor] = !checked
    ? [secondary, card]
    : role === 'radio'
      ? [onInk, ink]
      : [ink, tint];
  const shownIcon = checked && role === 'checkbox' ? 'checkmark' : icon;
  return (
    <Touch role={role} aria-checked={checked} onPress={onPress} style={styles.target}>
      <Inline
        gap="xs"
        style={[styles.pill, { backgroundColor, borderColor: checked ? backgroundColor : border }]}
      >
        {shownIcon && <Icon name={shownIcon} color={color} size={15} />}
        <AppText size="small" strong style={{ color }}>
          {label}
        </AppText>
      </Inline>
    </Touch>
  );
}

export function ChipRow({ children }: PropsWithChildren) {
  return <Wrap style={styles.row}>{children}</Wrap>;
}

interface RadioChipProps {
  label: string;
  option: string;
  checked: boolean;
  onChange(option: string): unknown;
}

const RadioChip = memo(function RadioChip({ label, option, checked, onChange }: RadioChipProps) {
  return <Chip role="radio" label={label} checked={checked} onPress={() => onChange(option)} />;
});

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  labelOf(option: Value): string;
  onChange(option: NoInfer<Value>): unknown;
}

/** Chips of which one is chosen. */
export function ChipChoice<Value extends string>({
  label,
  options,
  value,
  labelOf,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Wrap role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <RadioChip
          key={option}
          option={option}
          label={labelOf(option)}
          checked={option === value}
          onChange={onChange}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: 6 },
  target: { maxWidth: '100%', paddingVertical: space.xs, borderRadius: radius.chip },
  pill: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET - 2 * space.xs,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
});
