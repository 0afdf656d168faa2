import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  onPress(): void;
  style?: ViewStyle;
  children?: ReactNode;
}

const PRESSED_STILL: ViewStyle = { opacity: 0.75 };
const PRESSED: ViewStyle = { opacity: 0.85, transform: [{ scale: 0.985 }] };

/** The base of every control: a role, a name, a 48-point target and press feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  className = '',
  ...pressableProps
}: TouchableProps): ReactElement {
  // NativeWind drops a function passed as `style`, so the pressed state is tracked here.
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = useAppearance().isMotionReduced ? PRESSED_STILL : PRESSED;
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      className={`min-h-12 min-w-12 ${className}`}
      style={[style, isPressed && pressedStyle]}
    />
  );
}
