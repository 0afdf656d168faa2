import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type ViewStyle,
} from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { useDoubleTapFilter } from '../../hooks/useDoubleTapFilter';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** The control is meant for rapid taps, so it accepts the second tap of a double tap. */
  isRepeatable?: boolean;
  style?: ViewStyle;
  children?: ReactNode;
}

const PRESSED_STILL: ViewStyle = { opacity: 0.75 };
const PRESSED: ViewStyle = { opacity: 0.85, transform: [{ scale: 0.985 }] };

/**
 * Gives every control a role, an accessible name, a 48-point target and press feedback. It ignores
 * the second tap of a double tap, even when the first was on another control.
 */
export function Touchable({
  label,
  role = 'button',
  onPress,
  isRepeatable = false,
  style,
  className = '',
  ...pressableProps
}: TouchableProps): ReactElement {
  // NativeWind drops a function passed as `style`, so the pressed state is tracked here.
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = useAppearance().isMotionReduced ? PRESSED_STILL : PRESSED;
  const acceptTap = useDoubleTapFilter(isRepeatable);

  function handlePress(event?: GestureResponderEvent): void {
    if (acceptTap(event)) onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      className={`min-h-12 min-w-12 ${className}`}
      style={[style, isPressed && pressedStyle]}
    />
  );
}
