import type { ComponentType } from 'react';

import type { FurPalette } from './furPalettes';

export const FIGURE_WIDTH = 240;
export const FIGURE_HEIGHT = 260;
/** Axis of symmetry of every head and accessory. */
export const CENTER_X = FIGURE_WIDTH / 2;

export type Gaze = 'ahead' | 'left' | 'right' | 'up';

export interface FurProps {
  fur: FurPalette;
}

export interface EyeGeometry {
  /** Distance from `CENTER_X` to the centre of each eye. */
  offsetX: number;
  y: number;
  /** Outline of the left eye, centred on the origin. */
  path: string;
  irisColor: string;
  pupilRadii: readonly [x: number, y: number];
}

export interface HeadGeometry {
  shiftX: number;
  tiltDegrees: number;
  topY: number;
  halfWidth: number;
  /** Position of the left ear-defender cup; `offsetX` is its distance from `CENTER_X`. */
  ear: { offsetX: number; y: number; scale: number };
  eyes: EyeGeometry;
}

/** The parts of one species and the anchors for accessories, in figure coordinates. */
export interface SpeciesArtwork {
  Tail: ComponentType<FurProps>;
  Body: ComponentType<FurProps>;
  Head: ComponentType<FurProps>;
  head: HeadGeometry;
  /** Maps neckwear, drawn around the origin for a neck 80 wide, onto this neck. */
  neckTransform: string;
  tailPivot: { x: number; y: number };
}

const GAZE_TILT_DEGREES: Record<Gaze, number> = { ahead: 0, left: -3, right: 5, up: 2 };

export function getHeadTransform({ shiftX, tiltDegrees }: HeadGeometry, gaze: Gaze): string {
  return `translate(${shiftX} 0) rotate(${tiltDegrees + GAZE_TILT_DEGREES[gaze]} ${CENTER_X} 105)`;
}
