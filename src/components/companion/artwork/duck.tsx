import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { FurProps, PoseArtwork, SpeciesArtwork } from './geometry';
import { Mirrored, Outline, Shading, Stroke } from './shapes';

const BILL_COLOR = '#F0A445';
const BILL_SHADE = '#C9752A';

const TAIL =
  'M168 168Q198 161 215 136Q220 146 214 158L223 154Q223 168 213 177L219 177Q208 197 170 202Z';
const TORSO =
  'M78 90C81 118 54 134 52 168C50 206 82 228 124 228C164 228 194 208 199 174C190 152 164 148 146 140C130 132 124 114 126 90Z';
const WING =
  'M116 164C132 148 162 158 192 166Q192 175 183 180L188 182Q183 192 172 195L175 198C150 214 100 198 116 164Z';
const SKULL =
  'M120 27C98 27 85 43 84 64C83 73 80 78 81 87C83 104 100 113 120 113C140 113 157 104 159 87C160 78 157 73 156 64C155 43 142 27 120 27Z';
const CREST = 'M112 30Q113 17 127 15Q123 20 124 24Q129 20 136 22Q131 25 130 31Z';

function DuckTail({ fur }: FurProps): ReactElement {
  return (
    <>
      <Outline d={TAIL} color={fur.outline} />
      <Path d={TAIL} fill={fur.base} />
      <Stroke d="M214 158Q208 167 198 171M213 177Q206 184 196 186" color={fur.shade} />
    </>
  );
}

function DuckBody({ fur }: FurProps): ReactElement {
  return (
    <>
      <Mirrored axisX={118}>
        <Path
          d="M98 218H106L105 236Q111 241 114 249Q106 247 99 252Q91 247 78 249Q87 239 98 236Z"
          fill={BILL_COLOR}
        />
        <Stroke d="M101 238L99 249M99 238L85 246M102 226V230" color={BILL_SHADE} width={1.3} />
      </Mirrored>
      <DuckTorso fur={fur} />
    </>
  );
}

function DuckTorso({ fur }: FurProps): ReactElement {
  return (
    <>
      <Outline d={TORSO} color={fur.outline} />
      <Path d={TORSO} fill={fur.base} />
      <Path
        d="M56 190C66 215 92 228 124 228C164 228 194 208 199 174C176 214 96 230 56 190Z"
        fill={fur.shade}
        opacity={0.7}
      />
      <Shading ellipse={[88, 170, 34, 38]} color={fur.highlight} opacity={0.9} />
      <Stroke
        d="M68 174Q72 180 78 177M84 184Q89 190 95 186M73 191Q77 196 82 194"
        color={fur.shade}
        opacity={0.8}
      />
      <Path d={WING} fill={fur.shade} />
      <Path
        d="M116 164C128 152 148 156 168 160Q167 169 157 171Q158 180 146 182Q145 191 133 190C118 190 110 177 116 164Z"
        fill={fur.highlight}
        opacity={0.4}
      />
      <Stroke d="M183 180Q174 182 163 179M172 195Q160 196 150 191" color={fur.base} />
      <Path d="M78 100Q82 121 102 121Q122 121 126 100Z" fill={fur.shade} opacity={0.7} />
    </>
  );
}

function DuckHead({ fur }: FurProps): ReactElement {
  return (
    <>
      <Outline d={CREST + SKULL} color={fur.outline} />
      <Path d={CREST} fill={fur.base} />
      <Path d={SKULL} fill={fur.base} />
      <Shading ellipse={[120, 44, 25, 16]} color={fur.highlight} opacity={0.8} />
      <Mirrored>
        <Shading ellipse={[95, 85, 13, 13]} color={fur.highlight} opacity={0.7} />
      </Mirrored>
      <Path d="M101 97C105 112 135 112 139 97Z" fill="#DF8C35" />
      <Path
        d="M120 69C111 69 111 78 104 84C100 87 96 89 96 92C103 106 137 106 144 92C144 89 140 87 136 84C129 78 129 69 120 69Z"
        fill={BILL_COLOR}
        stroke={BILL_SHADE}
      />
      <Shading ellipse={[120, 91, 17, 8]} color="#FFD68E" opacity={0.8} />
      <Stroke
        d="M116 77L115 80M124 77L125 80M95 91C102 106 138 106 145 91"
        color={BILL_SHADE}
        width={1.8}
      />
    </>
  );
}

/** Lowers the torso to the ground line and flattens it, so that it covers the folded legs. */
const RESTING_TRANSFORM = 'translate(32 63) scale(1.18 0.82)';

function RestingDuckTail({ fur }: FurProps): ReactElement {
  return (
    <G transform={RESTING_TRANSFORM}>
      <DuckTail fur={fur} />
    </G>
  );
}

function RestingDuckBody({ fur }: FurProps): ReactElement {
  return (
    <>
      <Path
        d="M140 236Q116 238 100 249Q112 247 118 253Q127 248 138 251L156 244Z"
        fill={BILL_COLOR}
      />
      <G transform={RESTING_TRANSFORM}>
        <DuckTorso fur={fur} />
      </G>
    </>
  );
}

const RESTING_DUCK: PoseArtwork = {
  Tail: RestingDuckTail,
  Body: RestingDuckBody,
  tailPivot: { x: 249, y: 212 },
  headTransform: 'translate(48 62)',
};

export const DUCK_ARTWORK: SpeciesArtwork = {
  poses: {
    sitting: { Tail: DuckTail, Body: DuckBody, tailPivot: { x: 184, y: 182 } },
    resting: RESTING_DUCK,
  },
  Head: DuckHead,
  head: {
    shiftX: -18,
    tiltDegrees: -3,
    topY: 27,
    halfWidth: 36,
    ear: { offsetX: 41, y: 68, scale: 0.9 },
    eyes: {
      offsetX: 19,
      y: 64,
      path: 'M-6.2 1.5C-6-7 5.5-7.5 6 1.5C4.5 7-4.5 7-6.2 1.5Z',
      irisColor: '#85592F',
      pupilRadii: [3.8, 4],
    },
  },
  neckTransform: 'translate(102 109) scale(0.7 0.73)',
};
