import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  BALL_BACKGROUND_IMAGE,
  BALL_GROUND_Y,
  BALL_SCENE_SIZE,
} from '../../constants/illustrations';
import { BALL_MAX_HEIGHT, BALL_RADIUS } from '../../domain/sos/ball';
import { useAppearance } from '../../hooks/useAppearance';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useCompanionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { CompanionFigure } from '../companion/artwork/CompanionFigure';
import { Artwork } from '../ui/Artwork';
import { Touchable } from '../ui/Touchable';
import { BallFigure } from './BallFigure';
import { useBall } from './useBall';

// In scene units.
const SCENE_MIN_HEIGHT = 470;
const LAWN_HEIGHT = BALL_SCENE_SIZE.height - BALL_GROUND_Y;
const APEX_MARGIN = 20;
const COMPANION_FRAME = { x: 10, bottom: LAWN_HEIGHT - 6, height: 184 };

/** The whole scene is one button, so that the user does not have to tap a moving target. */
export function BallScene(): ReactElement {
  const companion = useCompanionStore((state) => state.companion);
  const { isMotionReduced } = useAppearance();
  const scale = useContentWidth() / BALL_SCENE_SIZE.width;
  const sceneHeight = useRef<number>(BALL_SCENE_SIZE.height);
  const { pose, isHigh, hitBall } = useBall();
  const stillAction = isHigh ? 'lower' : 'raise';

  function handlePress(): void {
    const freeHeight = sceneHeight.current - LAWN_HEIGHT - 2 * BALL_RADIUS - APEX_MARGIN;
    hitBall(Math.min(BALL_MAX_HEIGHT, freeHeight));
  }

  return (
    <View
      className="grow overflow-hidden rounded-card border border-border bg-surface"
      style={{ minHeight: SCENE_MIN_HEIGHT * scale }}
      onLayout={({ nativeEvent }) => (sceneHeight.current = nativeEvent.layout.height / scale)}
    >
      <Artwork source={BALL_BACKGROUND_IMAGE} contentPosition="bottom" />
      <View
        className="absolute"
        style={{ left: COMPANION_FRAME.x * scale, bottom: COMPANION_FRAME.bottom * scale }}
      >
        <CompanionFigure
          appearance={companion}
          height={COMPANION_FRAME.height * scale}
          gaze={isHigh ? 'up' : 'right'}
        />
      </View>
      <View className="absolute left-0" style={{ bottom: LAWN_HEIGHT * scale }}>
        <BallFigure pose={pose} scale={scale} />
      </View>
      {/* The control is transparent, so that a press neither dims nor shrinks the scene. */}
      <Touchable
        isRepeatable
        label={translate(`sos.ball.${isMotionReduced ? stillAction : 'bounce'}`)}
        onPress={handlePress}
        className="absolute inset-0"
      />
    </View>
  );
}
