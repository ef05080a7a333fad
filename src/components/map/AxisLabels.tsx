import { G, Text } from 'react-native-svg';
import { fromNumber } from '../../core/targets/addresses';
import { fonts } from '../../theme/fonts';
import { usePalette } from '../../theme/usePalette';
import type { Grid } from './grid';
import { CELL } from './shapes';

export const ROW_LABEL_WIDTH = 32;

const LABELLED_COLUMN_INDEXES = [0, 4, 8, 12];
const TARGET_ROW_LABEL_COUNT = 16;

/** Labels columns with their address offset, and rows with the last two octets of their first address. */
export function AxisLabels({ grid: { rowCount, columnCount, originAddress } }: { grid: Grid }) {
  const { secondary } = usePalette();
  const rowStep = Math.max(1, Math.floor(rowCount / TARGET_ROW_LABEL_COUNT));
  const rowIndexes = Array.from({ length: Math.ceil(rowCount / rowStep) }, (_, index) => index * rowStep);
  return (
    <G fill={secondary} fontFamily={fonts.mono} fontSize={6}>
      {LABELLED_COLUMN_INDEXES.map((columnIndex) => (
        <Text key={columnIndex} x={(columnIndex + 0.5) * CELL} y={-3} textAnchor="middle">
          {`+${columnIndex}`}
        </Text>
      ))}
      {rowIndexes.map((rowIndex) => (
        <Text key={rowIndex} x={-2} y={rowIndex * CELL + 7} textAnchor="end">
          {fromNumber(originAddress + rowIndex * columnCount).replace(/^\d+\.\d+/, '')}
        </Text>
      ))}
    </G>
  );
}
