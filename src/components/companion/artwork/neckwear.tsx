import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Mirrored, Stroke } from './shapes';

const COLLAR = 'M-38-3Q0 35 38-3L41 7Q0 48-41 7Z';
const GOLD = '#E0BB62';
const GOLD_SHADE = '#A9822F';
const IVORY = '#FCF6E8';
const PETALS = 'M0 0C-7-11 7-11 0 0C8-10 13 3 0 0C12 5 1 13 0 0C-1 13-12 5 0 0C-13 3-8-10 0 0Z';
const SUNFLOWER_PETALS =
  'M0-9L2-5L6.4-6.4L5-2L9 0L5 2L6.4 6.4L2 5L0 9L-2 5L-6.4 6.4L-5 2L-9 0L-5-2L-6.4-6.4L-2-5Z';

function Sunflower({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d={SUNFLOWER_PETALS} fill="#F4C430" />
      <Circle r={3.4} fill="#5E3D1E" />
    </G>
  );
}

function Flower({ transform, color }: { transform: string; color: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d={PETALS} fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" />
      <Circle r={2.6} fill="#D9A032" />
    </G>
  );
}

export function TagCollar(): ReactElement {
  return (
    <>
      <Path d={COLLAR} fill="#1B8CA0" />
      <Stroke d="M-37 4Q0 42 37 4" color="#7FD0DC" width={1} opacity={0.7} />
      <Stroke d="M0 24V30" color={GOLD_SHADE} width={3} />
      <Circle cy={37} r={8.5} fill={GOLD} stroke={GOLD_SHADE} />
      <Stroke d="M-5 37A5 5 0 0 1 0 32" color={IVORY} opacity={0.8} />
    </>
  );
}

export function Bandana(): ReactElement {
  return (
    <>
      <Path d="M36 2Q46-9 56-6Q52 3 41 5Q53 6 56 17Q43 17 36 6Z" fill="#962F31" />
      <Path
        d="M-38-2Q0 28 38-2L41 8Q28 42 2 62Q0 63-2 62Q-28 42-41 8Z"
        fill="#C9463F"
        stroke={IVORY}
        strokeWidth={1.4}
      />
      <Path d="M-38-3Q0 30 38-3L41 7Q0 43-41 7Z" fill="#962F31" />
      <Stroke d="M-32 20Q-20 42 0 56Q20 42 32 20" color={IVORY} width={1.1} opacity={0.8} />
      <Path d="M0 39l3 4-3 4-3-4ZM-12 29l3 4-3 4-3-4ZM12 29l3 4-3 4-3-4Z" fill={IVORY} />
    </>
  );
}

export function SunflowerLanyard(): ReactElement {
  return (
    <>
      <Mirrored axisX={0}>
        <Path d="M-39 0L-33-7Q-22 24 3 43L-2 52Q-29 30-39 0Z" fill="#2F8049" />
        <Sunflower transform="translate(-29 13) scale(0.48)" />
        <Sunflower transform="translate(-20 26) scale(0.48)" />
        <Sunflower transform="translate(-10 38) scale(0.48)" />
      </Mirrored>
      <Rect
        x={-13}
        y={53}
        width={26}
        height={31}
        rx={4}
        fill="#2F8049"
        stroke={IVORY}
        strokeWidth={2}
      />
      <Rect x={-3} y={46} width={6} height={11} rx={2} fill="#C5CCD2" />
      <Sunflower transform="translate(0 70) scale(1.1)" />
    </>
  );
}

export function BowTie(): ReactElement {
  return (
    <>
      <Stroke d="M-38 2Q0 44 38 2" color="#54418F" width={5} />
      <Mirrored axisX={0}>
        <Path d="M0 24Q-12 13-24 12Q-30 27-24 42Q-12 41 0 30Z" fill="#9580D6" />
        <Stroke d="M-5 25L-15 22M-5 29L-15 32" color="#54418F" />
      </Mirrored>
      <Rect x={-5.5} y={20} width={11} height={14} rx={4} fill="#6F59B5" />
    </>
  );
}

export function Scarf(): ReactElement {
  return (
    <>
      <Path d="M8 22L28 14Q35 40 34 66L13 68Q14 44 8 22Z" fill="#3F69A8" />
      <Stroke d="M15 52L32 50M15 59L33 57" color={IVORY} width={2.6} />
      <Stroke d="M16 68V74M21 67V74M26 67V73M31 66V73" color="#3F69A8" width={2.6} />
      <Path d="M-37-7Q0 24 37-7Q47 0 43 14Q0 54-43 14Q-47 0-37-7Z" fill="#5583C4" />
      <Stroke d="M-39 5Q-14 30 18 22M24 18Q33 13 39 6" color="#3F69A8" width={2} />
    </>
  );
}

export function BellCollar(): ReactElement {
  return (
    <>
      <Stroke d="M-38 2Q0 42 38 2" color="#962F3F" width={7} />
      <Circle cy={46} r={3.6} fill={GOLD_SHADE} />
      <Path
        d="M0 23C-12 23-7 37-13 42Q-14 45-10 45H10Q14 45 13 42C7 37 12 23 0 23Z"
        fill={GOLD}
        stroke={GOLD_SHADE}
      />
      <Stroke d="M-9 40H9" color={GOLD_SHADE} width={1.2} />
      <Stroke d="M-3 28Q-5 31-5 35" color={IVORY} />
    </>
  );
}

export function FlowerGarland(): ReactElement {
  return (
    <>
      <Mirrored axisX={0}>
        <Stroke d="M-37 2Q-24 26 0 28" color="#4F9068" width={4} />
        <Path
          d="M-30 12Q-44 12-44 25Q-31 25-30 12ZM-12 25Q-24 30-19 41Q-8 36-12 25Z"
          fill="#5FA578"
        />
        <Flower transform="translate(-36 5) scale(0.85)" color="#B9A3E0" />
        <Flower transform="translate(-21 21) rotate(20)" color="#8FC4E8" />
      </Mirrored>
      <Flower transform="translate(0 29) scale(1.25)" color="#E892A2" />
    </>
  );
}
