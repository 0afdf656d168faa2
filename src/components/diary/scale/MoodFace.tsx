import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ScaleValue } from '../../../schemas/moodEntry';
import { FACE_COLORS, FACE_INK_COLOR } from './facePalette';

const MOUTH_PATHS: Record<ScaleValue, string> = {
  1: 'M11 26Q18 17 25 26',
  2: 'M12 24.5Q18 20.5 24 24.5',
  3: 'M12 23.5H24',
  4: 'M12 22.5Q18 26.5 24 22.5',
  5: 'M10.5 21Q18 31 25.5 21',
};

export function MoodFace({ value, size }: { value: ScaleValue; size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 36 36">
      <Circle cx={18} cy={18} r={18} fill={FACE_COLORS[value]} />
      <Path
        d="M12.5 14v.4M23.5 14v.4"
        stroke={FACE_INK_COLOR}
        strokeWidth={3.8}
        strokeLinecap="round"
      />
      <Path
        d={MOUTH_PATHS[value]}
        fill="none"
        stroke={FACE_INK_COLOR}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
