import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { INK_COLOR } from './furPalettes';
import type { FurProps, SpeciesArtwork } from './geometry';
import { RESTING_DOG } from './restingDog';
import { Mirrored, Outline, Shading, Stroke } from './shapes';

const TAIL = 'M168 241C203 247 227 226 228 189Q227 178 221 185C211 203 196 214 168 212Z';
const HAUNCH = 'M86 164C64 174 51 197 53 220C54 234 62 245 78 245H121V164Z';
const HIND_PAW = 'M43 244C43 236 52 231 64 231C78 231 88 236 88 248H48Q43 248 43 244Z';
const TORSO =
  'M85 96C79 116 71 136 73 160C75 184 98 202 120 204C142 202 165 184 167 160C169 136 161 116 155 96Z';
const FORELEG =
  'M73 158C74 186 85 206 86 232C77 238 77 251 89 251H105C114 251 115 242 111 232C111 216 114 202 115 186Z';
export const DOG_SKULL =
  'M120 17C102 17 87 21 81 35C76 47 74 62 76 76C78 92 87 104 97 112C103 120 110 124 120 124C130 124 137 120 143 112C153 104 162 92 164 76C166 62 164 47 159 35C153 21 138 17 120 17Z';
export const DOG_EAR =
  'M94 22C83 20 71 24 65 32C58 41 50 54 51 64C52 76 64 94 72 98C77 100 80 92 81 82C82 70 80 58 83 46C85 37 88 28 94 22Z';
export const DOG_NOSE =
  'M120 75C111 75 106 77 106 83C106 89 114 94 120 94C126 94 134 89 134 83C134 77 129 75 120 75Z';
export const DOG_LIPS = 'M120 93V101M96 98C99 108 112 109 120 101C128 109 141 108 144 98';

function DogTail({ fur }: FurProps): ReactElement {
  return (
    <>
      <Outline d={TAIL} color={fur.outline} />
      <Path d={TAIL} fill={fur.shade} />
      <Path
        d="M168 212C196 214 211 203 221 185Q225 181 226 185C219 216 200 231 168 228Z"
        fill={fur.base}
      />
      <Path d="M190 215Q209 210 219 194Q211 215 190 215Z" fill={fur.highlight} opacity={0.7} />
    </>
  );
}

function DogBody({ fur }: FurProps): ReactElement {
  return (
    <>
      <Mirrored>
        <Outline d={HAUNCH + HIND_PAW + TORSO + FORELEG} color={fur.outline} />
      </Mirrored>
      <Mirrored>
        <Path d={HAUNCH} fill={fur.shade} />
        <Path
          d="M76 171C61 183 51 201 53 220Q54 229 58 234L79 230C81 212 74 196 76 171Z"
          fill={fur.base}
          opacity={0.6}
        />
        <Path d="M70 184Q56 200 59 219Q61 200 70 184Z" fill={fur.highlight} opacity={0.7} />
        <Path d={HIND_PAW} fill={fur.base} />
        <Stroke d="M53 240Q50 243 51 247M62 240Q59 243 60 247" color={fur.shade} />
      </Mirrored>
      <Path d={TORSO} fill={fur.base} />
      <Mirrored>
        <Path d={FORELEG} fill={fur.base} />
        <Stroke
          d="M86 230Q80 235 80 243M92 242Q90 246 91 250M102 242Q103 246 102 250"
          color={fur.shade}
        />
        <Shading ellipse={[87, 160, 12, 30]} color={fur.highlight} opacity={0.55} />
        <Shading ellipse={[97, 212, 8, 30]} color={fur.highlight} opacity={0.45} />
        <Path d="M103 180Q110 196 121 198V206H113Q111 192 103 180Z" fill={fur.shade} />
      </Mirrored>
      <Path
        d="M99 128C95 146 100 163 107 174L108 168Q112 181 120 189Q128 181 132 168L133 174C140 163 145 146 141 128Z"
        fill={fur.highlight}
        opacity={0.4}
      />
      <Path d="M84 100Q92 134 120 135Q148 134 156 100Z" fill={fur.shade} opacity={0.8} />
    </>
  );
}

function DogHead({ fur }: FurProps): ReactElement {
  return (
    <>
      <Mirrored>
        <Outline d={DOG_EAR} color={fur.outline} />
      </Mirrored>
      <Outline d="M81 35C87 21 102 17 120 17C138 17 153 21 159 35" color={fur.outline} />
      <Path d={DOG_SKULL} fill={fur.base} />
      <Shading ellipse={[120, 35, 32, 17]} color={fur.highlight} opacity={0.7} />
      <Path d="M120 28Q123 42 120 55Q117 42 120 28Z" fill={fur.shade} opacity={0.25} />
      <Mirrored>
        <Shading ellipse={[91, 79, 11, 15]} color={fur.highlight} opacity={0.45} />
        <Path d="M92 25C84 44 88 70 81 95L76 76L80 36Z" fill={fur.shade} opacity={0.45} />
        <Path d={DOG_EAR} fill={fur.shade} />
        <Shading ellipse={[68, 58, 13, 25]} color={fur.base} opacity={0.9} />
        <Path d="M84 26Q67 30 58 54Q69 34 84 26Z" fill={fur.highlight} opacity={0.7} />
        <Path
          d="M93 47Q99 41 107 44Q108 47 105 47Q99 44 93 47Z"
          fill={fur.highlight}
          opacity={0.8}
        />
      </Mirrored>
      <Path d="M101 104Q104 123 120 123Q136 123 139 104Z" fill={fur.highlight} opacity={0.5} />
      <Path
        d="M105 106Q113 107 120 101Q127 107 135 106Q131 115 120 115Q109 115 105 106Z"
        fill={INK_COLOR}
      />
      <Path d="M112 109Q120 104 128 109V112C128 122 112 122 112 112Z" fill="#D9858B" />
      <Stroke d="M120 108V114" color="#B9636C" width={1.2} />
      <Path
        d="M120 55C113 55 113 63 106 70C98 77 94 87 96 98C99 108 112 109 120 101C128 109 141 108 144 98C146 87 142 77 134 70C127 63 127 55 120 55Z"
        fill={fur.highlight}
        opacity={0.6}
      />
      <Shading ellipse={[120, 66, 10, 16]} color={fur.highlight} />
      <Stroke d={DOG_LIPS} color={INK_COLOR} width={1.7} opacity={0.85} />
      <Path d={DOG_NOSE} fill="#1C1D23" />
      <Stroke d="M112 84L115 86M128 84L125 86" color="#040507" width={4} />
      <Stroke d="M113 79Q120 77 127 79" color="#FFFFFF" width={2} opacity={0.35} />
    </>
  );
}

export const DOG_ARTWORK: SpeciesArtwork = {
  poses: {
    sitting: { Tail: DogTail, Body: DogBody, tailPivot: { x: 172, y: 228 } },
    resting: RESTING_DOG,
  },
  Head: DogHead,
  head: {
    shiftX: 0,
    tiltDegrees: -4,
    topY: 17,
    halfWidth: 42,
    ear: { offsetX: 56, y: 60, scale: 1.1 },
    eyes: {
      offsetX: 20,
      y: 58,
      path: 'M-7.5 1.5C-6.5-3.5-3-6 1-6C5-6 7.5-2 7.5 3C4 6.5-4 7-7.5 1.5Z',
      irisColor: '#774622',
      pupilRadii: [4.6, 4.6],
    },
  },
  neckTransform: 'translate(120 112)',
};
