import type { BodyRegion } from '../../../domain/cards/pain';

export const FIGURE_WIDTH = 128;
export const FIGURE_HEIGHT = 288;

/** The labels beside the figure, from the top. */
export const LABEL_COLUMNS = {
  left: ['head', 'throat', 'chest', 'arms', 'pelvis', 'legs'],
  right: ['ears', 'mouth', 'belly', 'hands', 'back', 'feet'],
} as const satisfies Record<string, readonly BodyRegion[]>;

/** The right half of the outline, from the neck to the crotch. `MIRROR` gives the left half. */
export const HALF_OUTLINE =
  'M70.5 42 L70.5 50 C71 56 80 57 87 60 C94 63 96 70 97 80 C98 92 100 100 102 110 ' +
  'C105 120 107 134 109 146 C112 149 117 153 117 157 C116 159 113 157 112 156 ' +
  'C114 162 114 169 110 170 C105 171 102 163 102 156 C102 153 102 150 101.5 148 ' +
  'C98 137 93 126 91 114 C89 105 87 96 85.5 88 C85 100 82 110 82.5 120 C83 130 87 138 87 152 ' +
  'C87 170 84 190 82 208 C84 222 81 246 78.5 266 C80 272 87 277 86 281 C85 284 72 284 69.5 282 ' +
  'C68 279 69.5 272 69.5 266 C69 248 66 226 68 208 C67 194 65.5 178 64 162';
export const MIRROR = `translate(${FIGURE_WIDTH} 0) scale(-1 1)`;
export const HEAD =
  'M64 5 C74 5 79 12 79 22 C79 34 73 45 64 45 C55 45 49 34 49 22 C49 12 54 5 64 5Z';

/** The torso seen from behind, drawn small beside the legs. */
export const BACK_OUTLINE =
  'M106 198 V201 C103 203 96 203 95 208 L94 226 H98 L100 213 L101 226 L100 237 H118 L117 226 ' +
  'L118 213 L120 226 H124 L123 208 C122 203 115 203 112 201 V198';
export const BACK_DETAILS = 'M109 204 V233 M106 208 Q106 214 102.5 215 M112 208 Q112 214 115.5 215';

type Rectangle = readonly [x: number, y: number, width: number, height: number];

interface RegionGeometry {
  /** The line from the label's edge to the region. Its last point gets a dot. */
  leader: readonly (readonly [x: number, y: number])[];
  /** The path that is filled while the region is selected. */
  highlight: string;
  /** The highlight also applies to the other side of the body. */
  isPaired?: boolean;
  /** The parts of the figure that select the region on a tap. */
  hitAreas: readonly Rectangle[];
}

export const REGION_GEOMETRY: Record<BodyRegion, RegionGeometry> = {
  head: {
    leader: [
      [0, 24],
      [28, 24],
      [58, 14],
    ],
    highlight: 'M49 22 C49 12 54 5 64 5 C74 5 79 12 79 22 Q64 25 49 22Z',
    hitAreas: [[48, 0, 32, 28]],
  },
  ears: {
    leader: [
      [128, 24],
      [81, 24],
    ],
    highlight: 'M78.5 20 C85 17 85 31 77.5 31Z',
    isPaired: true,
    hitAreas: [
      [30, 8, 18, 32],
      [80, 8, 18, 32],
    ],
  },
  mouth: {
    leader: [
      [128, 72],
      [116, 56],
      [69, 36],
    ],
    highlight: 'M55 36 C55 29 73 29 73 36 C73 43 55 43 55 36Z',
    hitAreas: [[48, 28, 32, 16]],
  },
  throat: {
    leader: [
      [0, 72],
      [18, 52],
      [62, 52],
    ],
    highlight: 'M57.5 43 Q64 47 70.5 43 V50 Q71 54 75 56 Q64 66 53 56 Q57 54 57.5 50Z',
    hitAreas: [[44, 44, 40, 18]],
  },
  chest: {
    leader: [
      [0, 120],
      [18, 88],
      [56, 82],
    ],
    highlight:
      'M45 72 C45 64 54 65 64 67 C74 65 83 64 83 72 L82 94 C81 101 72 100 64 98 C56 100 47 101 46 94Z',
    hitAreas: [[42, 62, 44, 40]],
  },
  belly: {
    leader: [
      [128, 120],
      [72, 120],
    ],
    highlight: 'M48 110 Q48 103 64 103 Q80 103 80 110 V127 Q80 136 64 136 Q48 136 48 127Z',
    hitAreas: [[42, 102, 44, 35]],
  },
  arms: {
    leader: [
      [0, 168],
      [6, 140],
      [28, 126],
    ],
    highlight:
      'M87 60 C94 63 96 70 97 80 C98 92 100 100 102 110 C105 120 107 134 109 146 L101.5 148 ' +
      'C98 137 93 126 91 114 C89 105 87 96 85.5 88Z',
    isPaired: true,
    hitAreas: [
      [10, 60, 32, 85],
      [86, 60, 32, 85],
    ],
  },
  hands: {
    leader: [
      [128, 168],
      [108, 160],
    ],
    highlight:
      'M109 146 C112 149 117 153 117 157 C116 159 113 157 112 156 C114 162 114 169 110 170 ' +
      'C105 171 102 163 102 156 C102 153 102 150 101.5 148Z',
    isPaired: true,
    hitAreas: [
      [2, 145, 34, 34],
      [92, 145, 34, 34],
    ],
  },
  pelvis: {
    leader: [
      [0, 216],
      [22, 196],
      [60, 150],
    ],
    highlight: 'M43 137 Q64 144 85 137 L86.5 146 Q74 152 64 163 Q54 152 41.5 146Z',
    hitAreas: [[40, 137, 48, 28]],
  },
  back: {
    leader: [
      [128, 216],
      [114, 222],
    ],
    highlight: 'M100 206 Q109 202 118 206 L117 226 L118 237 H100 L101 226Z',
    hitAreas: [[90, 184, 38, 58]],
  },
  legs: {
    leader: [
      [0, 264],
      [24, 250],
      [53, 232],
    ],
    highlight:
      'M87 152 C87 170 84 190 82 208 C84 222 81 246 78.5 266 H69.5 C69 248 66 226 68 208 ' +
      'C67 194 65.5 178 64.5 167 Q76 156 87 152Z',
    isPaired: true,
    hitAreas: [[38, 165, 52, 97]],
  },
  feet: {
    leader: [
      [128, 264],
      [104, 264],
      [78, 277],
    ],
    highlight: 'M78.5 266 C80 272 87 277 86 281 C85 284 72 284 69.5 282 C68 279 69.5 272 69.5 266Z',
    isPaired: true,
    hitAreas: [[34, 262, 60, 26]],
  },
};
