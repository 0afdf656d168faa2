import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { CENTER_X, type HeadGeometry } from './geometry';
import { Mirrored, Stroke } from './shapes';

export interface HeadwearProps {
  head: HeadGeometry;
}

const LENS_RADIUS = 14;
const FRAME_EDGE_COLOR = '#14606F';
const FRAME_COLOR = '#6CCAD9';

export function EarDefenders({ head: { ear, topY } }: HeadwearProps): ReactElement {
  const leftX = CENTER_X - ear.offsetX;
  const band = `M${leftX} ${ear.y - 12}Q${leftX + 4} ${topY - 2} ${CENTER_X} ${topY - 2}`;
  return (
    <Mirrored>
      <Stroke d={band} color="#17798C" width={7} />
      <G transform={`translate(${leftX} ${ear.y}) rotate(4) scale(${ear.scale})`}>
        <Rect x={-16} y={-19} width={24} height={38} rx={12} fill="#2BA0B4" />
        <Rect x={-1} y={-23} width={13} height={46} rx={6.5} fill="#14606F" />
        <Stroke d="M-8-11Q-12-5-11 4" color="#A5E0E8" width={2.2} />
      </G>
    </Mirrored>
  );
}

export function Glasses({ head: { eyes, halfWidth } }: HeadwearProps): ReactElement {
  const lensX = CENTER_X - eyes.offsetX;
  const temple = `M${lensX - LENS_RADIUS} ${eyes.y - 2}L${CENTER_X - halfWidth} ${eyes.y - 5}`;
  const bridge = `M${lensX + LENS_RADIUS} ${eyes.y - 2}Q${CENTER_X - 3} ${eyes.y - 5} ${CENTER_X} ${eyes.y - 5}`;
  return (
    <Mirrored>
      <Stroke d={temple + bridge} color={FRAME_EDGE_COLOR} width={4} />
      <Circle
        cx={lensX}
        cy={eyes.y}
        r={LENS_RADIUS}
        fill="none"
        stroke={FRAME_EDGE_COLOR}
        strokeWidth={4}
      />
      <Circle
        cx={lensX}
        cy={eyes.y}
        r={LENS_RADIUS}
        fill="none"
        stroke={FRAME_COLOR}
        strokeWidth={2}
      />
      <Stroke d={temple + bridge} color={FRAME_COLOR} width={2} />
    </Mirrored>
  );
}
