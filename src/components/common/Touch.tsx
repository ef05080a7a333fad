import type { ComponentProps } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

let guarded = { x: 0, y: 0, until: 0 };

function isSecondTap({ nativeEvent }: GestureResponderEvent, guard: boolean) {
  const { pageX: x, pageY: y } = nativeEvent;
  const now = performance.now();
  // A mouse counts its own clicks.
  const firstClick = 'detail' in nativeEvent && nativeEvent.detail === 1;
  if (!firstClick && now < guarded.until && Math.hypot(x - guarded.x, y - guarded.y) < DOUBLE_TAP_DISTANCE)
    return true;
  if (guard) guarded = { x, y, until: now + DOUBLE_TAP_MS };
  return false;
}

interface Props extends Omit<ComponentProps<typeof TouchableRipple>, 'onPress'> {
  onPress(): unknown;
  /** Swallows the second half of a double tap, even if another control has taken this one's place by then. */
  once?: boolean;
}

/**
 * What every tappable part is built on. Paper's own Button and Chip cut their text to one line, and the Chip
 * passes no checked state on.
 */
export function Touch({ onPress, once = false, role = 'button', ...rest }: Props) {
  return (
    <TouchableRipple
      borderless
      role={role}
      {...rest}
      onPress={(event) => isSecondTap(event, once) || onPress()}
    />
  );
}
