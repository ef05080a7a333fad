import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { CELL_STATES, mapCells } from '../../core/results/addressMap';
import type { HostResult } from '../../core/results/host';
import { fromNumber, isIpv6, toNumber } from '../../core/targets/addresses';
import { useWords } from '../../providers/WordsProvider';
import { fonts } from '../../theme/fonts';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Inline, Wrap } from '../common/Layout';
import { CELL, paintOf, SHAPES } from './shapes';

const LABEL_WIDTH = 32;

interface Props {
  targetInput: string;
  leftOut: readonly string[];
  hosts: readonly HostResult[];
  /** Larger cells, with each row's first address beside it and the columns counted above. */
  labelled?: boolean;
}

export const AddressMap = memo(function AddressMap({ targetInput, leftOut, hosts, labelled }: Props) {
  const { t } = useTranslation();
  const { number } = useWords();
  const palette = usePalette();
  const cells = mapCells(targetInput, leftOut, hosts);
  const columns = labelled || cells.length <= 64 ? 16 : 32;
  const withLabels = labelled && !isIpv6(targetInput);
  // Rows begin at round addresses, so that an address has the same place in every scan.
  const first = isIpv6(targetInput) ? 0 : toNumber(cells[0]?.ip ?? '');
  const skipped = first % columns;
  const rows = Math.ceil((skipped + cells.length) / columns);
  const [left, top] = withLabels ? [LABEL_WIDTH, CELL] : [0, 0];
  const [width, height] = [left + columns * CELL, top + rows * CELL];

  const layers = CELL_STATES.map((state) => {
    const places = cells.flatMap((cell, index) => (cell.state === state ? skipped + index : []));
    const path = places
      .map(
        (place) => `M${(place % columns) * CELL} ${Math.floor(place / columns) * CELL}${SHAPES[state].path}`,
      )
      .join('');
    return { state, path, label: `${t(`map.state.${state}`)} ${number(places.length)}` };
  }).filter(({ path }) => path);
  const lettering = { fill: palette.secondary, fontFamily: fonts.mono };

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('map.summary', { counts: layers.map(({ label }) => label).join(', ') })}
        style={[styles.map, { aspectRatio: width / height }]}
      >
        <Svg width="100%" height="100%" viewBox={`${-left} ${-top} ${width} ${height}`}>
          {layers.map(({ state, path }) => (
            <Path key={state} d={path} {...paintOf(state, palette)} />
          ))}
          {withLabels &&
            [0, 4, 8, 12].map((column) => (
              <Text
                key={column}
                x={(column + 0.5) * CELL}
                y={-3}
                textAnchor="middle"
                fontSize={6}
                {...lettering}
              >{`+${column}`}</Text>
            ))}
          {withLabels &&
            Array.from({ length: rows }, (_, row) => (
              <Text key={row} x={-2} y={row * CELL + 7} textAnchor="end" fontSize={6} {...lettering}>
                {fromNumber(first - skipped + row * columns).replace(/^\d+\.\d+/, '')}
              </Text>
            ))}
        </Svg>
      </View>
      <Wrap gap="m" aria-hidden>
        {layers.map(({ state, label }) => (
          <Inline key={state} gap="xs">
            <Svg width={14} height={14} viewBox={`0 0 ${CELL} ${CELL}`}>
              <Path d={`M0 0${SHAPES[state].path}`} {...paintOf(state, palette)} />
            </Svg>
            <AppText size="tiny" color="secondary">
              {label}
            </AppText>
          </Inline>
        ))}
      </Wrap>
    </Card>
  );
});

const styles = StyleSheet.create({ map: { width: '100%', maxWidth: 480, alignSelf: 'center' } });
