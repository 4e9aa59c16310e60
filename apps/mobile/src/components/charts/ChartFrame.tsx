/** The frame that both charts share: a dashed grid, its labels, and a text alternative. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line, Text } from 'react-native-svg';

import { COLUMN_WIDTH, FONT, SPACE } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

export interface ChartPoint {
  /** Null is a hole: nothing is drawn, and it is not zero. */
  value: number | null;
  /** Shown under the axis; empty for points between labels. */
  tick: string;
  /** The point in words, for a screen reader. */
  spoken: string;
}

export interface ChartProps {
  title: string;
  points: readonly ChartPoint[];
  /** The smallest distance between grid lines that is at least `rough`. */
  gridStep: (rough: number) => number;
  gridLabel: (value: number) => string;
  height?: number;
}

export interface Plot {
  x: (index: number) => number;
  y: (value: number) => number;
  /** The width that each point has to itself. */
  slot: number;
}

const FONT_SIZE = 12;
const CHARACTER_WIDTH = 6.6;
const MARGIN = { top: 10, right: 8, bottom: 24 };
const MOST_GRID_LINES = 4;

export function ChartFrame({
  title,
  points,
  gridStep,
  gridLabel,
  height = 200,
  draw,
}: ChartProps & { draw: (plot: Plot) => ReactNode }): ReactElement {
  const palette = usePalette();
  // Starting from a card's usual inner width spares the chart a blank frame and a second render.
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 4 * SPACE.lg);
  const highest = Math.max(1, ...points.map(({ value }) => value ?? 0));
  const step = gridStep(highest / MOST_GRID_LINES);
  const grid = Array.from({ length: Math.ceil(highest / step) + 1 }, (_, index) => index * step);
  const label = (value: number): string => (value === 0 ? '0' : gridLabel(value));
  const left = 8 + CHARACTER_WIDTH * Math.max(...grid.map((value) => label(value).length));

  const slot = (width - left - MARGIN.right) / points.length;
  const floor = height - MARGIN.bottom;
  const x = (index: number): number => left + slot * (index + 0.5);
  const y = (value: number): number => floor - ((floor - MARGIN.top) * value) / Math.max(...grid);
  const font = { fontFamily: FONT.regular, fontSize: FONT_SIZE, fill: palette.muted };

  // Labels are thinned until they fit, whatever the language and the width.
  const ticks = points.flatMap(({ tick }, index) => (tick ? [{ tick, index }] : []));
  const tickWidth = CHARACTER_WIDTH * Math.max(...ticks.map(({ tick }) => tick.length)) + 4;
  const every = Math.ceil((tickWidth * ticks.length) / Math.max(1, slot * points.length));

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...points.filter(({ value }) => value).map(({ spoken }) => spoken)].join('. ')}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      <Svg width={width} height={height}>
        {grid.map((value) => (
          <Line
            key={value}
            x1={left}
            x2={width}
            y1={y(value)}
            y2={y(value)}
            stroke={palette.divider}
            strokeDasharray={value ? '4 4' : undefined}
          />
        ))}
        {grid.map((value) => (
          <Text key={value} x={left - 6} y={y(value) + 4} textAnchor="end" {...font}>
            {label(value)}
          </Text>
        ))}
        {ticks
          .filter((_, position) => position % every === 0)
          .map(({ tick, index }) => (
            <Text
              key={index}
              x={Math.min(Math.max(x(index), tickWidth / 2), width - (CHARACTER_WIDTH * tick.length) / 2)}
              y={height - 6}
              textAnchor="middle"
              {...font}
            >
              {tick}
            </Text>
          ))}
        {draw({ x, y, slot })}
      </Svg>
    </View>
  );
}
