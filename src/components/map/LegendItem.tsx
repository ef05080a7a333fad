import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { CellState } from '../../core/results/addressMap';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../common/AppText';
import { Inline } from '../common/Layout';
import { CELL, paintOf, SHAPES } from './shapes';

const StateIcon = memo(function StateIcon({ state }: { state: CellState }) {
  const palette = usePalette();
  return (
    <Svg width={14} height={14} viewBox={`0 0 ${CELL} ${CELL}`}>
      <Path d={`M0 0${SHAPES[state].path}`} {...paintOf(state, palette)} />
    </Svg>
  );
});

export function LegendItem({ state, label }: { state: CellState; label: string }) {
  return (
    <Inline gap="xs">
      <StateIcon state={state} />
      <AppText size="tiny" color="secondary">
        {label}
      </AppText>
    </Inline>
  );
}
