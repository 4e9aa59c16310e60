/** The round-capped ring, with whatever sits inside it. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';

export const RING_STROKE = 12;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingProps {
  size: number;
  /** From 0 to 1. */
  filled: SharedValue<number>;
  children: ReactNode;
}

export function Ring({ size, filled, children }: RingProps): ReactElement {
  const palette = usePalette();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - RING_STROKE) / 2,
    fill: 'none',
    strokeWidth: RING_STROKE,
  };
  const length = 2 * Math.PI * circle.r;
  // The arc creeps, so it is drawn again every half point of its length and not on every frame.
  const offset = useDerivedValue(() => Math.round(2 * length * (1 - filled.get())) / 2);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.divider} />
          <AnimatedCircle
            {...circle}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={length}
            animatedProps={arc}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
