import backgroundImage from '../../assets/illustrations/farm/background.svg';
import cowImage from '../../assets/illustrations/farm/cow.svg';
import duckImage from '../../assets/illustrations/farm/duck.svg';
import henImage from '../../assets/illustrations/farm/hen.svg';
import horseImage from '../../assets/illustrations/farm/horse.svg';
import pigImage from '../../assets/illustrations/farm/pig.svg';
import sheepImage from '../../assets/illustrations/farm/sheep.svg';
import birdsongSound from '../../assets/sounds/birdsong.mp3';
import cowSound from '../../assets/sounds/cow.mp3';
import duckSound from '../../assets/sounds/duck.mp3';
import henSound from '../../assets/sounds/hen.mp3';
import horseSound from '../../assets/sounds/horse.mp3';
import pigSound from '../../assets/sounds/pig.mp3';
import sheepSound from '../../assets/sounds/sheep.mp3';

/** Ordered as the scene reads: top to bottom, then left to right. */
export const FARM_ANIMAL_IDS = ['horse', 'cow', 'sheep', 'pig', 'hen', 'duck'] as const;

export type FarmAnimalId = (typeof FARM_ANIMAL_IDS)[number];

/** A rectangle in scene units, measured from the top left corner of the scene. */
interface SceneFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface FarmAnimal {
  image: number;
  sound: number;
  /** Has the same aspect ratio as `image`. */
  frame: SceneFrame;
}

export const FARM_SCENE_SIZE = { width: 350, height: 480 } as const;

export const FARM_BACKGROUND_IMAGE: number = backgroundImage;

export const FARM_BIRDSONG_SOUND: number = birdsongSound;

export const FARM_ANIMALS: Record<FarmAnimalId, FarmAnimal> = {
  horse: {
    image: horseImage,
    sound: horseSound,
    frame: { x: 22, y: 148, width: 112, height: 100 },
  },
  cow: { image: cowImage, sound: cowSound, frame: { x: 198, y: 184, width: 124, height: 92 } },
  sheep: { image: sheepImage, sound: sheepSound, frame: { x: 22, y: 282, width: 88, height: 72 } },
  pig: { image: pigImage, sound: pigSound, frame: { x: 134, y: 304, width: 90, height: 66 } },
  hen: { image: henImage, sound: henSound, frame: { x: 260, y: 310, width: 64, height: 70 } },
  duck: { image: duckImage, sound: duckSound, frame: { x: 48, y: 386, width: 72, height: 66 } },
};
