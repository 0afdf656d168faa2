import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { INK_COLOR } from './furPalettes';
import type { FurProps, SpeciesArtwork } from './geometry';
import { RESTING_CAT } from './restingCat';
import { Mirrored, Outline, Shading, Stroke } from './shapes';

const TAIL = 'M162 236C198 242 212 220 204 196C198 179 197 165 210 157';
const HAUNCH = 'M92 160C72 174 60 200 63 224C65 238 72 246 86 246H121V160Z';
const HIND_PAW = 'M63 244C63 237 71 234 80 234C90 234 98 238 98 249H68Q63 249 63 244Z';
const TORSO = 'M91 104C83 126 78 150 84 178L120 208L156 178C162 150 157 126 149 104Z';
const FORELEG =
  'M83 172C87 198 96 216 97 235C90 240 91 251 100 251H110C118 251 119 243 116 235L118 190Z';
const SKULL =
  'M120 39C94 39 76 52 73 76Q72 86 67 94L73 95L70 102L77 102C86 116 102 123 120 123C138 123 154 116 163 102L170 102L167 95L173 94Q168 86 167 76C164 52 146 39 120 39Z';
const EAR = 'M75 70C70 52 70 33 74 21Q76 16 81 19C93 25 103 34 109 45Z';

function CatTail({ fur }: FurProps): ReactElement {
  return (
    <>
      <Stroke d={TAIL} color={fur.outline} width={18.6} />
      <Stroke d={TAIL} color={fur.base} width={16} />
      <Path
        d="M212 194Q205 194 199 199Q206 201 213 200ZM212 218Q206 213 200 213Q204 220 209 224ZM196 239Q194 232 189 229Q188 236 190 242ZM207 177Q201 174 195 176Q200 181 208 182Z"
        fill={fur.shade}
      />
      <Stroke d="M204 163Q206 159.5 210 157" color={fur.highlight} width={16} />
    </>
  );
}

function CatBody({ fur }: FurProps): ReactElement {
  return (
    <>
      <Mirrored>
        <Outline d={HAUNCH + HIND_PAW + TORSO + FORELEG} color={fur.outline} />
      </Mirrored>
      <Mirrored>
        <Path d={HAUNCH} fill={fur.shade} />
        <Path
          d="M82 169C68 184 61 204 63 224Q64 232 68 237L88 233C88 212 80 196 82 169Z"
          fill={fur.base}
          opacity={0.7}
        />
        <Path
          d="M69 190Q78 191 83 200Q75 196 66 197ZM63 207Q75 206 84 215Q73 212 63 214Z"
          fill={fur.shade}
        />
        <Path d={HIND_PAW} fill={fur.base} />
        <Stroke d="M71 243V248M78 243V248" color={fur.shade} />
      </Mirrored>
      <Path d={TORSO} fill={fur.base} />
      <Mirrored>
        <Path d={FORELEG} fill={fur.base} />
        <Path
          d="M97 235C90 240 91 251 100 251H110C118 251 119 243 116 235Q106 229 97 235Z"
          fill={fur.highlight}
        />
        <Stroke d="M102 245V250M109 245V250" color={fur.shade} />
        <Path
          d="M81 150Q90 152 95 159Q88 157 81 157ZM82 167Q92 168 99 176Q91 174 83 174ZM89 196Q98 196 105 201Q98 202 91 202Z"
          fill={fur.shade}
          opacity={0.8}
        />
      </Mirrored>
      <Path
        d="M101 124C95 142 99 160 105 172L107 166Q110 183 120 195Q130 183 133 166L135 172C141 160 145 142 139 124Z"
        fill={fur.highlight}
        opacity={0.8}
      />
      <Path d="M88 112Q98 132 120 132Q142 132 152 112Z" fill={fur.shade} opacity={0.7} />
    </>
  );
}

function CatHead({ fur }: FurProps): ReactElement {
  return (
    <>
      <Outline d={SKULL} color={fur.outline} />
      <Mirrored>
        <Outline d={EAR} color={fur.outline} />
        <Path d={EAR} fill={fur.base} />
        <Path d="M79 57Q75 41 79 27Q91 34 98 45Z" fill="#D49A98" opacity={0.85} />
        <Stroke d="M86 53L81 43M90 50L85 39" color={fur.highlight} />
      </Mirrored>
      <Path d={SKULL} fill={fur.base} />
      <Shading ellipse={[120, 57, 32, 17]} color={fur.highlight} opacity={0.5} />
      <Path d="M117 40H123Q123 53 120 62Q117 53 117 40Z" fill={fur.shade} />
      <Mirrored>
        <Path
          d="M105 42L110 41Q110 50 112 57Q106 51 105 42ZM73 77Q80 78 85 83Q78 83 72 82ZM71 88Q79 87 86 90Q79 92 72 93Z"
          fill={fur.shade}
        />
      </Mirrored>
      <Path
        d="M120 74C116 74 117 87 110 92C101 96 99 103 102 109C105 117 112 121 120 121C128 121 135 117 138 109C141 103 139 96 130 92C123 87 124 74 120 74Z"
        fill={fur.highlight}
        opacity={0.85}
      />
      <Stroke
        d="M120 100V104M108 105Q114 111 120 104Q126 111 132 105"
        color={INK_COLOR}
        opacity={0.8}
      />
      <Path d="M115 93H125Q128 95 120 101Q112 95 115 93Z" fill="#C9767C" />
      <Mirrored>
        <Stroke d="M101 101Q80 96 59 101M101 105Q82 104 63 112" color={fur.outline} width={1.1} />
      </Mirrored>
    </>
  );
}

export const CAT_ARTWORK: SpeciesArtwork = {
  poses: {
    sitting: { Tail: CatTail, Body: CatBody, tailPivot: { x: 166, y: 236 } },
    resting: RESTING_CAT,
  },
  Head: CatHead,
  head: {
    shiftX: 0,
    tiltDegrees: 3,
    topY: 39,
    halfWidth: 47,
    ear: { offsetX: 51, y: 69, scale: 0.92 },
    eyes: {
      offsetX: 21,
      y: 79,
      path: 'M-9.5 0C-7-8.5 7-10 8.5 3C4 8.5-7 8.5-9.5 0Z',
      irisColor: '#B4C070',
      pupilRadii: [4.8, 5.7],
    },
  },
  neckTransform: 'translate(120 114) scale(0.88)',
};
