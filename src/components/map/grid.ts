import { CELL_STATES, type Cell } from '../../core/results/addressMap';
import { isIpv6, toNumber } from '../../core/targets/addresses';
import { CELL, SHAPES } from './shapes';

export interface Grid {
  columnCount: number;
  rowCount: number;
  /** The numeric IPv4 address of the top left grid position. */
  originAddress: number;
  /** The column of the target's first address. */
  firstColumnIndex: number;
}

/** Rows start at multiples of `columnCount`, so an address has the same column in every scan. */
export function createGrid(cells: readonly Cell[], columnCount: number): Grid {
  const firstIp = cells[0]?.ip ?? '';
  const firstAddress = isIpv6(firstIp) ? 0 : toNumber(firstIp);
  const firstColumnIndex = firstAddress % columnCount;
  return {
    columnCount,
    rowCount: Math.ceil((firstColumnIndex + cells.length) / columnCount),
    originAddress: firstAddress - firstColumnIndex,
    firstColumnIndex,
  };
}

/** Returns one SVG path for each state that occurs in `cells`. */
export function createLayers(cells: readonly Cell[], { columnCount, firstColumnIndex }: Grid) {
  const layers = CELL_STATES.map((state) => {
    const cellPaths: string[] = [];
    cells.forEach((cell, cellIndex) => {
      if (cell.state !== state) return;
      const gridIndex = firstColumnIndex + cellIndex;
      const x = (gridIndex % columnCount) * CELL;
      const y = Math.floor(gridIndex / columnCount) * CELL;
      cellPaths.push(`M${x} ${y}${SHAPES[state].path}`);
    });
    return { state, path: cellPaths.join(''), cellCount: cellPaths.length };
  });
  return layers.filter(({ cellCount }) => cellCount > 0);
}
