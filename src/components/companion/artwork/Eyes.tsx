import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { INK_COLOR } from './furPalettes';
import { CENTER_X, type EyeGeometry, type FurProps, type Gaze } from './geometry';
import { Mirrored, Shading, Stroke } from './shapes';

const CLOSED_EYE = 'M-7.5 1Q0 7 7.5 1.5';

const PUPIL_OFFSETS: Record<Gaze, readonly [x: number, y: number]> = {
  ahead: [0, -0.6],
  left: [-2.6, 0],
  right: [2.6, 0],
  up: [0, -2.2],
};

export function Eyes({ eyes, gaze }: { eyes: EyeGeometry; gaze: Gaze }): ReactElement {
  const [pupilX, pupilY] = PUPIL_OFFSETS[gaze];
  return (
    <>
      <Mirrored>
        <G transform={`translate(${CENTER_X - eyes.offsetX} ${eyes.y})`}>
          <Path d={eyes.path} fill={eyes.irisColor} stroke={INK_COLOR} strokeWidth={1.7} />
        </G>
      </Mirrored>
      {[0.5 - eyes.offsetX, eyes.offsetX - 0.5].map((x) => (
        <G key={x} transform={`translate(${CENTER_X + x + pupilX} ${eyes.y + pupilY})`}>
          <Ellipse rx={eyes.pupilRadii[0]} ry={eyes.pupilRadii[1]} fill={INK_COLOR} />
          <Circle cx={1.8} cy={-2} r={1.7} fill="#FFFFFF" />
          <Circle cx={-1.8} cy={2.2} r={0.8} fill="#FFFFFF" opacity={0.45} />
        </G>
      ))}
    </>
  );
}

/** The highlight keeps the dark line of each closed eye visible on dark fur. */
export function ClosedEyes({ eyes, fur }: FurProps & { eyes: EyeGeometry }): ReactElement {
  return (
    <Mirrored>
      <G transform={`translate(${CENTER_X - eyes.offsetX} ${eyes.y})`}>
        <Shading ellipse={[0, 1, 14, 11]} color={fur.highlight} />
        <Stroke d={CLOSED_EYE} color={INK_COLOR} width={2.8} />
      </G>
    </Mirrored>
  );
}

export function Eyelids({ eyes, fur }: FurProps & { eyes: EyeGeometry }): ReactElement {
  return (
    <Mirrored>
      <G transform={`translate(${CENTER_X - eyes.offsetX} ${eyes.y})`}>
        <Path d={eyes.path} fill={fur.base} stroke={fur.base} strokeWidth={3} />
        <Stroke d={CLOSED_EYE} color={INK_COLOR} width={2.2} />
      </G>
    </Mirrored>
  );
}
