import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '../../../hooks/useAppearance';
import { SCALE_VALUES, type ScaleValue } from '../../../schemas/moodEntry';

export function EnergyBattery({ value, size }: { value: ScaleValue; size: number }): ReactElement {
  const { textMuted, primary } = useColors();
  return (
    <Svg aria-hidden width={size} height={size * 0.6} viewBox="0 0 40 24">
      <Rect
        x={1}
        y={2}
        width={34.5}
        height={20}
        rx={5}
        fill="none"
        stroke={textMuted}
        strokeWidth={1.7}
      />
      <Rect x={37} y={8.5} width={2.6} height={7} rx={1.3} fill={textMuted} />
      {SCALE_VALUES.slice(0, value).map((_, index) => (
        <Rect
          key={index}
          x={4.3 + index * 5.9}
          y={5.5}
          width={4.3}
          height={13}
          rx={1.5}
          fill={primary}
        />
      ))}
    </Svg>
  );
}
