/** A line chart of lengths of time, in milliseconds. It breaks wherever a point has no value. */
import { DAY, MINUTE } from '@interval/rules';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import { useFormat } from '../../hooks/useSettings';
import { ChartFrame, type ChartProps } from './ChartFrame';

const GRID_MINUTES = [1, 2, 5, 10, 15, 20, 30, 60, 120, 180, 360, 720];

const gridStep = (rough: number): number =>
  GRID_MINUTES.map((minutes) => minutes * MINUTE).find((step) => step >= rough) ??
  Math.ceil(rough / DAY) * DAY;

export function GapLine(chart: Pick<ChartProps, 'title' | 'points' | 'height'>): ReactElement {
  const { accent } = usePalette();
  const { points } = chart;
  return (
    <ChartFrame
      {...chart}
      gridStep={gridStep}
      gridLabel={useFormat().span}
      draw={({ x, y, slot }) => (
        <>
          <Path
            testID="chart-line"
            d={points
              .map(({ value }, index) =>
                value === null
                  ? ''
                  : `${(points[index - 1]?.value ?? null) === null ? 'M' : 'L'}${x(index)} ${y(value)}`,
              )
              .join('')}
            fill="none"
            stroke={accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {points.map(
            ({ value }, index) =>
              value !== null && (
                <Circle key={index} cx={x(index)} cy={y(value)} r={Math.min(4, slot / 3)} fill={accent} />
              ),
          )}
        </>
      )}
    />
  );
}
