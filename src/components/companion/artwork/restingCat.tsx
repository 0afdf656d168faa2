import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { FurProps, PoseArtwork } from './geometry';
import { Outline, Shading, Stroke } from './shapes';

const TAIL = 'M262 236C292 246 316 238 314 218Q313 208 305 203';
const TORSO =
  'M92 166C80 186 76 208 80 226Q84 247 112 247H250C272 247 280 232 278 214C275 182 246 164 212 168C186 171 170 176 148 164Z';
const FOREPAWS =
  'M76 243C76 233 88 229 100 230C112 231 117 238 116 245Q115 251 106 251H85Q76 251 76 243ZM124 245C123 236 132 230 146 230C162 230 172 236 170 244Q168 251 156 251H133Q125 251 124 245Z';
const HIND_PAW = 'M198 246C198 239 206 235 218 236L246 239Q252 250 240 250H203Q198 250 198 246Z';

function RestingCatTail({ fur }: FurProps): ReactElement {
  return (
    <>
      <Stroke d={TAIL} color={fur.outline} width={18.6} />
      <Stroke d={TAIL} color={fur.base} width={16} />
      <Path
        d="M284 248Q283 240 287 234Q290 241 290 248ZM308 243Q302 238 301 232Q309 234 313 239ZM322 224Q314 224 308 221Q315 217 322 218Z"
        fill={fur.shade}
      />
      <Stroke d="M310 207Q308 205 305 203" color={fur.highlight} width={16} />
    </>
  );
}

function RestingCatBody({ fur }: FurProps): ReactElement {
  return (
    <>
      <Outline d={TORSO + FOREPAWS + HIND_PAW} color={fur.outline} />
      <Path d={TORSO} fill={fur.base} />
      <Shading ellipse={[232, 204, 38, 26]} color={fur.highlight} opacity={0.45} />
      <Path
        d="M96 245Q120 226 160 228Q190 236 212 224L216 247H112Z"
        fill={fur.shade}
        opacity={0.7}
      />
      <Path
        d="M178 172L187 171Q190 188 183 202Q183 185 178 172ZM200 170L210 168Q212 184 204 197Q205 182 200 170ZM226 168L236 170Q235 181 228 189Q229 178 226 168ZM252 177L260 183Q255 192 245 197Q251 187 252 177ZM272 197L276 206Q268 212 257 212Q267 206 272 197Z"
        fill={fur.shade}
      />
      <Stroke d="M214 235C205 218 216 200 236 200" color={fur.shade} width={2} />
      <Path
        d="M100 186C95 202 99 214 105 223L107 218Q111 230 120 237Q129 230 133 218L135 223C141 214 145 202 140 186Z"
        fill={fur.highlight}
        opacity={0.8}
      />
      <Path d={FOREPAWS + HIND_PAW} fill={fur.highlight} />
      <Stroke
        d="M86 244V250M95 244V250M134 244V250M143 244V250M206 244V249M213 244V249"
        color={fur.shade}
      />
      <Path d="M88 178Q98 198 120 198Q142 198 152 178Z" fill={fur.shade} opacity={0.7} />
    </>
  );
}

export const RESTING_CAT: PoseArtwork = {
  Tail: RestingCatTail,
  Body: RestingCatBody,
  tailPivot: { x: 266, y: 236 },
  headTransform: 'translate(0 66)',
};
