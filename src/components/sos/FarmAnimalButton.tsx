import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FARM_ANIMALS, type FarmAnimalId } from '../../constants/farm';
import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { Touchable } from '../ui/Touchable';

const REACTION_DURATION_MS = 1100;
const SWAY_DEGREES = 4;
const SWELL_SCALE = 0.08;
const LABEL_MAX_TEXT_SCALE = 1.2;

interface FarmAnimalButtonProps {
  animalId: FarmAnimalId;
  /** Points per scene unit. */
  scale: number;
  isHighlighted: boolean;
  onPress(): void;
}

/** A tap makes the animal sway. Under reduced motion it faces the other way instead. */
export function FarmAnimalButton({
  animalId,
  scale,
  isHighlighted,
  onPress,
}: FarmAnimalButtonProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  const [isMirrored, setIsMirrored] = useState(false);
  // Each reaction animation increases this value by 1.
  const progress = useSharedValue(0);
  const { image, frame } = FARM_ANIMALS[animalId];
  const name = translate(`sos.farm.animals.${animalId}.name`);
  const width = frame.width * scale;

  const reactionStyle = useAnimatedStyle(() => {
    const angle = progress.get() * Math.PI;
    const strength = Math.sin(angle) ** 2;
    return {
      transform: [
        { rotate: `${(SWAY_DEGREES * strength * Math.sin(4 * angle)).toFixed(2)}deg` },
        { scale: 1 + SWELL_SCALE * strength },
      ],
    };
  }, [progress]);

  function handlePress(): void {
    onPress();
    if (isMotionReduced) return setIsMirrored(!isMirrored);
    progress.set(
      withTiming(Math.round(progress.get()) + 1, {
        duration: REACTION_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }

  return (
    <Touchable
      isRepeatable
      label={name}
      onPress={handlePress}
      className="absolute items-center"
      style={{ left: frame.x * scale, top: frame.y * scale, width }}
    >
      <Animated.View
        testID={`farm-${animalId}`}
        style={[{ width, height: frame.height * scale, transformOrigin: 'bottom' }, reactionStyle]}
      >
        <View
          testID={`farm-${animalId}-direction`}
          className="flex-1"
          style={{ transform: [{ scaleX: isMirrored ? -1 : 1 }] }}
        >
          <Artwork source={image} />
        </View>
      </Animated.View>
      {/* The row is wider than the smallest animal, so that no name wraps. */}
      <View className="w-24 items-center">
        <View
          className={`rounded-full px-2 py-0.5 ${isHighlighted ? 'bg-accent' : 'bg-primaryTint'}`}
        >
          <AppText
            variant="small"
            color={isHighlighted ? 'background' : 'text'}
            maxScale={LABEL_MAX_TEXT_SCALE}
          >
            {name}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}
