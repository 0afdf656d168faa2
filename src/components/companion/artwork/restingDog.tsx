import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { FurProps, PoseArtwork } from './geometry';
import { Outline, Shading, Stroke } from './shapes';

const TAIL = 'M276 243C302 248 322 236 328 208Q327 198 321 205C311 221 297 225 276 217Z';
const BACK = 'M140 166C168 174 196 182 222 178C262 172 286 194 286 222Q286 246 262 246H120Z';
const HAUNCH = 'M216 238C206 212 222 188 248 188C274 188 289 208 287 228Q285 247 260 247H222Z';
const HIND_PAW = 'M196 247C196 238 206 233 220 234L264 238Q272 250 254 251H201Q196 251 196 247Z';
const CHEST =
  'M85 162C77 182 72 204 75 224Q80 245 120 245Q166 245 170 222C172 200 164 180 155 162Z';
const FAR_FORELEG = 'M78 210C72 223 64 229 51 231C37 233 35 250 48 250H70C88 249 104 244 112 232Z';
const NEAR_FORELEG =
  'M148 204C145 221 138 231 121 234C104 235 102 253 116 253H140C162 252 182 246 183 229C183 216 176 204 166 198Z';

function RestingDogTail({ fur }: FurProps): ReactElement {
  return (
    <>
      <Outline d={TAIL} color={fur.outline} />
      <Path d={TAIL} fill={fur.shade} />
      <Path
        d="M276 217C297 225 311 221 321 205Q325 201 326 205C319 229 300 238 276 231Z"
        fill={fur.base}
      />
    </>
  );
}

function RestingDogBody({ fur }: FurProps): ReactElement {
  return (
    <>
      <Outline
        d={BACK + HAUNCH + HIND_PAW + CHEST + FAR_FORELEG + NEAR_FORELEG}
        color={fur.outline}
      />
      <Path d={BACK} fill={fur.base} />
      <Path
        d="M160 214Q190 234 218 214Q208 192 240 186L250 246H160Z"
        fill={fur.shade}
        opacity={0.7}
      />
      <Shading ellipse={[196, 195, 32, 13]} color={fur.highlight} opacity={0.55} />
      <Path d={HAUNCH} fill={fur.base} />
      <Shading ellipse={[250, 208, 27, 18]} color={fur.highlight} opacity={0.6} />
      <Stroke d="M216 234C208 212 222 190 244 188" color={fur.shade} width={2} />
      <Path d={HIND_PAW} fill={fur.base} />
      <Stroke
        d="M206 242Q203 245 204 250M215 242Q212 245 213 250M216 234L260 238"
        color={fur.shade}
      />
      <Path d={CHEST} fill={fur.base} />
      <Path d={FAR_FORELEG} fill={fur.base} />
      <Path d="M84 246Q104 240 110 228Q124 234 140 224L128 245Z" fill={fur.shade} />
      <Path
        d="M99 192C96 206 101 217 107 224L108 219Q113 228 120 232Q128 226 132 218L133 223C140 214 144 204 141 192Z"
        fill={fur.highlight}
        opacity={0.4}
      />
      <Path d={NEAR_FORELEG} fill={fur.base} />
      <Shading ellipse={[164, 220, 14, 20]} color={fur.highlight} opacity={0.55} />
      <Shading ellipse={[124, 242, 16, 7]} color={fur.highlight} opacity={0.5} />
      <Shading ellipse={[56, 239, 16, 7]} color={fur.highlight} opacity={0.5} />
      <Stroke
        d="M147 210C143 224 136 231 121 234Q109 235 107 243M115 245Q113 249 115 252M124 245Q122 249 124 252M48 242Q45 246 47 249M57 242Q54 246 56 249M182 222Q185 240 168 247"
        color={fur.shade}
      />
      <Path d="M84 166Q92 200 120 201Q148 200 156 166Z" fill={fur.shade} opacity={0.8} />
    </>
  );
}

export const RESTING_DOG: PoseArtwork = {
  Tail: RestingDogTail,
  Body: RestingDogBody,
  tailPivot: { x: 280, y: 230 },
  headTransform: 'translate(0 62)',
};
