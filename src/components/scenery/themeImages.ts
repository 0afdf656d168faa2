import collegeImage from '../../../assets/illustrations/themes/college.svg';
import datingImage from '../../../assets/illustrations/themes/dating.svg';
import familyImage from '../../../assets/illustrations/themes/family.svg';
import friendsImage from '../../../assets/illustrations/themes/friends.svg';
import healthImage from '../../../assets/illustrations/themes/health.svg';
import moneyImage from '../../../assets/illustrations/themes/money.svg';
import noiseImage from '../../../assets/illustrations/themes/noise.svg';
import phoneImage from '../../../assets/illustrations/themes/phone.svg';
import setbacksImage from '../../../assets/illustrations/themes/setbacks.svg';
import streetImage from '../../../assets/illustrations/themes/street.svg';
import workImage from '../../../assets/illustrations/themes/work.svg';
import type { ThemeId } from '../../schemas/content';

/** 360 × 230 images. The subject of each lies between y = 105 and y = 205. */
export const THEME_IMAGES: Record<ThemeId, number> = {
  street: streetImage,
  friends: friendsImage,
  work: workImage,
  college: collegeImage,
  family: familyImage,
  phone: phoneImage,
  health: healthImage,
  money: moneyImage,
  noise: noiseImage,
  setbacks: setbacksImage,
  dating: datingImage,
};

/** The colour of each image's sky or wall at y = 50. */
export const THEME_SKY_COLORS: Record<ThemeId, string> = {
  street: '#D7E8E3',
  friends: '#F5DDC2',
  work: '#DDE9E9',
  college: '#DAE8E3',
  family: '#F3E6CE',
  phone: '#DAE8D8',
  health: '#E6EFEA',
  money: '#E2E9EE',
  noise: '#E1E7DE',
  setbacks: '#CED8DF',
  dating: '#E5C8D0',
};
