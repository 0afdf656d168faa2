import type { ComponentType } from 'react';

import type { FurPalette } from './furPalettes';

const FIGURE_WIDTH = 240;
export const FIGURE_HEIGHT = 260;
/** Axis of symmetry of every head and accessory. */
export const CENTER_X = FIGURE_WIDTH / 2;

export type Gaze = 'ahead' | 'left' | 'right' | 'up';

export const POSES = ['sitting', 'resting'] as const;
export type Pose = (typeof POSES)[number];

/** The region of figure coordinates that each pose occupies. Both end at the same ground line. */
export const POSE_FRAMES: Record<Pose, { x: number; y: number; width: number; height: number }> = {
  sitting: { x: 0, y: 0, width: FIGURE_WIDTH, height: FIGURE_HEIGHT },
  resting: { x: 30, y: 60, width: 304, height: FIGURE_HEIGHT - 60 },
};

export function getPoseViewBox(pose: Pose): string {
  const { x, y, width, height } = POSE_FRAMES[pose];
  return `${x} ${y} ${width} ${height}`;
}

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

/** The parts of one species that differ between poses. */
export interface PoseArtwork {
  Tail: ComponentType<FurProps>;
  Body: ComponentType<FurProps>;
  tailPivot: { x: number; y: number };
  /** Translation of the head and the accessories from their position in the sitting pose. */
  headTransform?: string;
}

/** The parts of one species and the anchors for accessories, in figure coordinates. */
export interface SpeciesArtwork {
  poses: Record<Pose, PoseArtwork>;
  Head: ComponentType<FurProps>;
  head: HeadGeometry;
  /** Maps neckwear, drawn around the origin for a neck 80 wide, onto this neck. */
  neckTransform: string;
}

const GAZE_TILT_DEGREES: Record<Gaze, number> = { ahead: 0, left: -3, right: 5, up: 2 };

export function getHeadTransform({ shiftX, tiltDegrees }: HeadGeometry, gaze: Gaze): string {
  return `translate(${shiftX} 0) rotate(${tiltDegrees + GAZE_TILT_DEGREES[gaze]} ${CENTER_X} 105)`;
}
