import type { CellState } from '../../core/results/addressMap';
import type { Palette } from '../../theme/colors';

/** The side of a cell, in the map's own units. */
export const CELL = 10;

/** Each state has a shape of its own: a path from the cell's top left corner, filled or outlined. */
export const SHAPES: Record<
  CellState,
  { path: string; outlined?: boolean; color(palette: Palette): string }
> = {
  open: { path: 'm3 1h4q2 0 2 2v4q0 2-2 2h-4q-2 0-2-2v-4q0-2 2-2z', color: ({ tones }) => tones.good.ink },
  closed: { path: 'm1 5a4 4 0 1 0 8 0a4 4 0 1 0-8 0z', color: ({ accent }) => accent },
  silent: {
    path: 'm3.8 5a1.2 1.2 0 1 0 2.4 0a1.2 1.2 0 1 0-2.4 0z',
    color: ({ placeholder }) => placeholder,
  },
  tooSlow: { path: 'm5 1l4 8h-8z', color: ({ tones }) => tones.warning.ink },
  leftOut: { path: 'm2 2l6 6m0-6l-6 6', outlined: true, color: ({ tones }) => tones.danger.ink },
  unchecked: {
    path: 'm3 1.5h4q1.5 0 1.5 1.5v4q0 1.5-1.5 1.5h-4q-1.5 0-1.5-1.5v-4q0-1.5 1.5-1.5z',
    outlined: true,
    color: ({ border }) => border,
  },
};

export function paintOf(state: CellState, palette: Palette) {
  const { outlined, color } = SHAPES[state];
  return outlined ? { fill: 'none', stroke: color(palette), strokeWidth: 1 } : { fill: color(palette) };
}
