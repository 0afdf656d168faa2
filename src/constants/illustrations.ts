import ballBackgroundImage from '../../assets/illustrations/ball/background.svg';
import ballImage from '../../assets/illustrations/ball/ball.svg';
import capybaraImage from '../../assets/illustrations/cute-animals/capybara.svg';
import foxImage from '../../assets/illustrations/cute-animals/fox.svg';
import kittenImage from '../../assets/illustrations/cute-animals/kitten.svg';
import otterImage from '../../assets/illustrations/cute-animals/otter.svg';
import owlImage from '../../assets/illustrations/cute-animals/owl.svg';
import penguinImage from '../../assets/illustrations/cute-animals/penguin.svg';
import rabbitImage from '../../assets/illustrations/cute-animals/rabbit.svg';
import slothImage from '../../assets/illustrations/cute-animals/sloth.svg';
import tamarinImage from '../../assets/illustrations/cute-animals/tamarin.svg';
import turtleImage from '../../assets/illustrations/cute-animals/turtle.svg';
import animalsTileImage from '../../assets/illustrations/tiles/animals.svg';
import ballTileImage from '../../assets/illustrations/tiles/ball.svg';
import farmTileImage from '../../assets/illustrations/tiles/farm.svg';
import type { CuteAnimalId } from './animals';

/** Square images with opaque backgrounds. */
export const CUTE_ANIMAL_IMAGES: Record<CuteAnimalId, number> = {
  capybara: capybaraImage,
  sloth: slothImage,
  kitten: kittenImage,
  otter: otterImage,
  owl: owlImage,
  rabbit: rabbitImage,
  fox: foxImage,
  turtle: turtleImage,
  penguin: penguinImage,
  tamarin: tamarinImage,
};

/** 170 × 132 images for the SOS options; their edges can be cropped. */
export const SOS_TILE_IMAGES: Record<'farm' | 'ball' | 'animals', number> = {
  farm: farmTileImage,
  ball: ballTileImage,
  animals: animalsTileImage,
};

/** The ball fills its square image and has no ground shadow. */
export const BALL_IMAGE: number = ballImage;

/** The top and the sides can be cropped. */
export const BALL_BACKGROUND_IMAGE: number = ballBackgroundImage;

export const BALL_SCENE_SIZE = { width: 350, height: 520 } as const;

/** The y coordinate, in scene units, at which the ball touches the lawn. */
export const BALL_GROUND_Y = 440;
