import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { mapCells } from '../../core/results/addressMap';
import type { HostResult } from '../../core/results/host';
import { isIpv6 } from '../../core/targets/addresses';
import { usePalette } from '../../theme/usePalette';
import { Card } from '../common/Card';
import { Wrap } from '../common/Layout';
import { AxisLabels, ROW_LABEL_WIDTH } from './AxisLabels';
import { createGrid, createLayers } from './grid';
import { LegendItem } from './LegendItem';
import { CELL, paintOf } from './shapes';

interface Props {
  targetInput: string;
  leftOut: readonly string[];
  hosts: readonly HostResult[];
  /** Renders larger cells and axis labels. */
  labelled?: boolean;
}

export const AddressMap = memo(function AddressMap({ targetInput, leftOut, hosts, labelled }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const cells = mapCells(targetInput, leftOut, hosts);
  const grid = createGrid(cells, labelled || cells.length <= 64 ? 16 : 32);
  const layers = createLayers(cells, grid).map(({ state, path, cellCount }) => ({
    state,
    path,
    label: t(`map.state.${state}`, { amount: cellCount }),
  }));

  const hasAxisLabels = labelled && !isIpv6(targetInput);
  const marginLeft = hasAxisLabels ? ROW_LABEL_WIDTH : 0;
  const marginTop = hasAxisLabels ? CELL : 0;
  const width = marginLeft + grid.columnCount * CELL;
  const height = marginTop + grid.rowCount * CELL;

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('map.summary', { counts: layers.map(({ label }) => label).join(', ') })}
        style={[styles.map, { aspectRatio: width / height }]}
      >
        <Svg width="100%" height="100%" viewBox={`${-marginLeft} ${-marginTop} ${width} ${height}`}>
          {layers.map(({ state, path }) => (
            <Path key={state} d={path} {...paintOf(state, palette)} />
          ))}
          {hasAxisLabels && <AxisLabels grid={grid} />}
        </Svg>
      </View>
      <Wrap gap="m" aria-hidden>
        {layers.map(({ state, label }) => (
          <LegendItem key={state} state={state} label={label} />
        ))}
      </Wrap>
    </Card>
  );
});

const styles = StyleSheet.create({ map: { width: '100%', maxWidth: 480, alignSelf: 'center' } });
