/** A bar chart of counts. */
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import { ChartFrame, type ChartProps } from './ChartFrame';

const GRID_STEPS = [1, 2, 5, 10, 20, 50, 100, 200];
const gridStep = (rough: number): number =>
  GRID_STEPS.find((step) => step >= rough) ?? Math.ceil(rough / 250) * 250;

export function CountBars(chart: Pick<ChartProps, 'title' | 'points'>): ReactElement {
  const { accent } = usePalette();
  return (
    <ChartFrame
      {...chart}
      gridStep={gridStep}
      gridLabel={String}
      draw={({ x, y, slot }) =>
        chart.points.map(({ value }, index) =>
          value ? (
            <Rect
              key={index}
              x={x(index) - slot * 0.35}
              y={y(value)}
              width={slot * 0.7}
              height={y(0) - y(value)}
              rx={2}
              fill={accent}
            />
          ) : null,
        )
      }
    />
  );
}
