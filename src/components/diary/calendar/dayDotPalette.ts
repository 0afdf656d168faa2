import type { ScaleName, ScaleValue } from '../../../schemas/moodEntry';
import { FACE_COLORS } from '../scale/facePalette';

/** The colour of a day in the year view. Both schemes use the same. */
export const DAY_DOT_COLORS: Record<ScaleName, Record<ScaleValue, string>> = {
  mood: FACE_COLORS,
  energy: { 1: '#D5E8EA', 2: '#A3CFD5', 3: '#6BB1BC', 4: '#35909F', 5: '#126A7B' },
};
