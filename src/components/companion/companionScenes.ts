import aboutDarkImage from '../../../assets/illustrations/scenes/about-dark.svg';
import aboutLightImage from '../../../assets/illustrations/scenes/about-light.svg';
import friendsDarkImage from '../../../assets/illustrations/scenes/friends-dark.svg';
import friendsLightImage from '../../../assets/illustrations/scenes/friends-light.svg';
import missionDarkImage from '../../../assets/illustrations/scenes/mission-dark.svg';
import missionLightImage from '../../../assets/illustrations/scenes/mission-light.svg';
import screenersDarkImage from '../../../assets/illustrations/scenes/screeners-dark.svg';
import screenersLightImage from '../../../assets/illustrations/scenes/screeners-light.svg';
import themeEndDarkImage from '../../../assets/illustrations/scenes/theme-end-dark.svg';
import themeEndLightImage from '../../../assets/illustrations/scenes/theme-end-light.svg';
import type { ColorScheme } from '../../constants/designTokens';
import type { Pose } from './artwork/geometry';

interface CompanionScene {
  pose: Pose;
  /** 560 × 156 images whose centre is empty for the companion. The sides can be cropped. */
  images: Record<ColorScheme, number>;
}

export const COMPANION_SCENES = {
  mission: { pose: 'sitting', images: { light: missionLightImage, dark: missionDarkImage } },
  screeners: { pose: 'resting', images: { light: screenersLightImage, dark: screenersDarkImage } },
  friends: { pose: 'sitting', images: { light: friendsLightImage, dark: friendsDarkImage } },
  about: { pose: 'resting', images: { light: aboutLightImage, dark: aboutDarkImage } },
  themeEnd: { pose: 'resting', images: { light: themeEndLightImage, dark: themeEndDarkImage } },
} satisfies Record<string, CompanionScene>;

export type CompanionSceneId = keyof typeof COMPANION_SCENES;
