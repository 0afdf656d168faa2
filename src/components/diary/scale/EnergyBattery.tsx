import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '../../../hooks/useAppearance';
import { SCALE_VALUES, type ScaleValue } from '../../../schemas/moodEntry';

/** One path holds every bar, because each SVG element is a native view. */
function createBarsPath(value: ScaleValue): string {
  return SCALE_VALUES.slice(0, value)
    .map(
      (_, index) =>
        `M${(4.3 + index * 5.9).toFixed(1)} 7q0-1.5 1.5-1.5h1.3q1.5 0 1.5 1.5v10q0 1.5-1.5 1.5h-1.3q-1.5 0-1.5-1.5Z`,
    )
    .join('');
}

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
      <Path d={createBarsPath(value)} fill={primary} />
    </Svg>
  );
}
