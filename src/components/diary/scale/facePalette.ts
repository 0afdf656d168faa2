import type { ScaleValue } from '../../../schemas/moodEntry';

export const FACE_INK_COLOR = '#243842';

/** Both schemes use these colours. None is red, so that a low mood does not resemble an error. */
export const FACE_COLORS: Record<ScaleValue, string> = {
  1: '#B8BEDC',
  2: '#B4D0E3',
  3: '#DAD8CC',
  4: '#BDDDC5',
  5: '#F0D68C',
};
