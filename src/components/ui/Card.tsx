import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { CARD_SHADOW } from '../../constants/designTokens';
import { Touchable, type TouchableProps } from './Touchable';

const SURFACE_CLASS = 'rounded-card border border-border bg-surface';
const SHADOW_STYLE: ViewStyle = { boxShadow: CARD_SHADOW };

interface CardProps extends ViewProps {
  /** `flush` has no padding and clips its content, for a picture or a group of rows. */
  variant?: 'padded' | 'flush';
}

export function Card({
  variant = 'padded',
  className = '',
  ...viewProps
}: CardProps): ReactElement {
  const variantClass = variant === 'padded' ? 'p-4' : 'overflow-hidden';
  return (
    <View
      {...viewProps}
      className={`${SURFACE_CLASS} ${variantClass} ${className}`}
      style={SHADOW_STYLE}
    />
  );
}

/** A card that is one control. It has no padding of its own. */
export function TouchableCard({ className = '', ...touchableProps }: TouchableProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      className={`${SURFACE_CLASS} ${className}`}
      style={SHADOW_STYLE}
    />
  );
}
