import { Fragment, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';

import { BODY_REGIONS, type BodyRegion } from '../../../domain/cards/pain';
import { useColors } from '../../../hooks/useAppearance';
import {
  BACK_DETAILS,
  BACK_OUTLINE,
  FIGURE_HEIGHT,
  FIGURE_WIDTH,
  HALF_OUTLINE,
  HEAD,
  MIRROR,
  REGION_GEOMETRY,
} from './bodyGeometry';

interface BodyFigureProps {
  regions: readonly BodyRegion[];
  /** Draws a line from each region to the position of its label. */
  hasLeaders: boolean;
  onToggle(region: BodyRegion): void;
}

function MirroredPath({ d }: { d: string }): ReactElement {
  return (
    <>
      <Path d={d} />
      <Path d={d} transform={MIRROR} />
    </>
  );
}

/** A body with `regions` filled. It is hidden from screen readers, which use the labels instead. */
export function BodyFigure({ regions, hasLeaders, onToggle }: BodyFigureProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: FIGURE_WIDTH, height: FIGURE_HEIGHT }}>
      <Svg width={FIGURE_WIDTH} height={FIGURE_HEIGHT}>
        <G fill={colors.primaryTint}>
          <MirroredPath d={`${HALF_OUTLINE} H63 V42Z`} />
        </G>
        <G
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          <MirroredPath d={HALF_OUTLINE} />
          <G fill={colors.primaryTint}>
            <MirroredPath d={REGION_GEOMETRY.ears.highlight} />
            <Path d={HEAD} />
            <Path d={BACK_OUTLINE} strokeWidth={1.2} />
            <Circle cx={109} cy={193} r={6} strokeWidth={1.2} />
          </G>
        </G>
        <G fill={colors.accent}>
          {regions.map((region) => {
            const { highlight, isPaired } = REGION_GEOMETRY[region];
            return isPaired ? (
              <MirroredPath key={region} d={highlight} />
            ) : (
              <Path key={region} d={highlight} />
            );
          })}
        </G>
        <Path d={BACK_DETAILS} fill="none" stroke={colors.outline} strokeLinecap="round" />
        {hasLeaders &&
          BODY_REGIONS.map((region) => {
            const { leader } = REGION_GEOMETRY[region];
            const [cx, cy] = leader[leader.length - 1] ?? [];
            const color = regions.includes(region) ? colors.accent : colors.outline;
            return (
              <Fragment key={region}>
                <Polyline points={leader.join(' ')} fill="none" stroke={color} />
                <Circle cx={cx} cy={cy} r={2} fill={color} />
              </Fragment>
            );
          })}
      </Svg>
      {BODY_REGIONS.flatMap((region) =>
        REGION_GEOMETRY[region].hitAreas.map(([left, top, width, height]) => (
          <Pressable
            key={`${region} ${left}`}
            testID={`body-${region}`}
            accessible={false}
            tabIndex={-1}
            onPress={() => onToggle(region)}
            style={{ position: 'absolute', left, top, width, height }}
          />
        )),
      )}
    </View>
  );
}
