import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { LANDSCAPE_PALETTES, type LandscapeScheme, SKY_TOP_COLORS } from './landscapePalettes';

/** Height of the band at the top that stays the flat `SKY_TOP_COLORS` value. */
const FLAT_SKY_HEIGHT = 64;
const SCENE_WIDTH = 600;
const SCENE_HEIGHT = 240;
const SCENE_VIEW_BOX = `0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`;

/** The smallest parent height that does not clip the sun or the moon. */
export const LANDSCAPE_MIN_HEIGHT = 124;

const STARS = [
  [586, 84],
  [548, 44],
  [500, 70],
  [462, 24],
  [424, 92],
  [372, 52],
  [300, 18],
  [574, 10],
] as const;
const ROUND_TREE = 'M-1 0V-8C-13-8-12-20-8-24C-8-36 8-36 8-24C12-20 13-8 1-8V0Z';
/** An araucaria: a bare trunk under a flat, upturned crown. */
const ARAUCARIA =
  'M-1.2 0L-.8-25Q-11-24-14-30Q-8-31-.8-27V-31Q-15-30-19-38Q-13-41-9-39Q0-45 9-39Q13-41 19-38Q15-30 .8-31V-27Q8-31 14-30Q11-24 .8-25L1.2 0Z';

function Sun({ color }: { color: string }): ReactElement {
  return (
    <G fill={color}>
      <Circle cx={548} cy={160} r={42} opacity={0.25} />
      <Circle cx={548} cy={160} r={31} />
    </G>
  );
}

function MoonAndStars({ color }: { color: string }): ReactElement {
  return (
    <G fill={color}>
      <Path d="M573 118A15 15 0 1 0 586 139A13 13 0 0 1 573 118Z" />
      {STARS.map(([x, y], index) => (
        <Circle key={x} cx={x} cy={y} r={index % 2 ? 0.9 : 1.3} opacity={0.4} />
      ))}
    </G>
  );
}

interface LandscapeProps {
  colorScheme: LandscapeScheme;
  /** False where text is drawn over the hills. */
  hasTrees?: boolean;
}

/** Fills its parent. The sun or moon is anchored bottom right and the hills bottom left. */
export const Landscape = memo(function Landscape({
  colorScheme,
  hasTrees = true,
}: LandscapeProps): ReactElement {
  const gradientId = useId();
  const palette = LANDSCAPE_PALETTES[colorScheme];
  const skyTopColor = SKY_TOP_COLORS[colorScheme];
  const Celestial = colorScheme === 'light' ? Sun : MoonAndStars;

  return (
    <View aria-hidden style={[styles.container, { backgroundColor: skyTopColor }]}>
      <View style={styles.sky}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={skyTopColor} />
              <Stop offset={0.45} stopColor={palette.skyMiddle} />
              <Stop offset={0.75} stopColor={palette.horizon} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.scene}>
        <Svg
          width="100%"
          height="100%"
          viewBox={SCENE_VIEW_BOX}
          preserveAspectRatio="xMaxYMax slice"
        >
          <Celestial color={palette.celestial} />
        </Svg>
      </View>
      <View style={styles.scene}>
        <Svg
          width="100%"
          height="100%"
          viewBox={SCENE_VIEW_BOX}
          preserveAspectRatio="xMinYMax slice"
        >
          <Path
            d="M0 172C30 168 52 156 82 158S130 174 160 168S210 154 246 162S310 176 360 168S440 154 490 164S560 172 600 162V240H0Z"
            fill={palette.mountains}
          />
          <Path
            d="M0 182C60 170 110 192 180 190S310 172 390 178S520 194 600 180V240H0Z"
            fill={palette.farHill}
          />
          <Path
            d="M0 200C70 190 140 210 230 204S380 192 460 200S560 204 600 198V240H0Z"
            fill={palette.middleHill}
          />
          {hasTrees && (
            <G fill={palette.trees}>
              <Path d={ARAUCARIA} transform="translate(36 202)" />
              <Path d={ROUND_TREE} transform="translate(66 203) scale(0.7)" />
              <Path d={ROUND_TREE} transform="translate(452 202) scale(0.8)" />
              <Path d={ARAUCARIA} transform="translate(482 205) scale(0.8)" />
            </G>
          )}
          <Path d="M0 226C90 222 150 211 260 212S480 224 600 214V240H0Z" fill={palette.nearHill} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  sky: { position: 'absolute', top: FLAT_SKY_HEIGHT, right: 0, bottom: 0, left: 0 },
  scene: { position: 'absolute', right: 0, bottom: 0, left: 0, height: SCENE_HEIGHT },
});
