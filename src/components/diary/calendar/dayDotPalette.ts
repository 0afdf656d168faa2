import type { ScaleName, ScaleValue } from '../../../schemas/moodEntry';

/** Mood uses the hues of `FACE_COLORS`, more saturated so that a small dot is distinguishable. */
export const DAY_DOT_COLORS: Record<ScaleName, Record<ScaleValue, string>> = {
  mood: { 1: '#7F86C2', 2: '#93C0DE', 3: '#D3D0C0', 4: '#84C296', 5: '#EBC454' },
  energy: { 1: '#D5E8EA', 2: '#A3CFD5', 3: '#6BB1BC', 4: '#35909F', 5: '#126A7B' },
};
