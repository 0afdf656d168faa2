import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '../../constants/designTokens';
import { TEXT_STYLES, type TextVariant } from '../../constants/typography';
import { useAppearance, useColors } from '../../hooks/useAppearance';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Only for text in the header, the tab bar or a drawing, which cannot scroll or wrap. */
  maxScale?: number;
}

/** Returns the font of `variant`. It includes the phone's font scale: disable `allowFontScaling`. */
export function useTextStyle(variant: TextVariant, maxScale = Infinity): TextStyle {
  const scale = Math.min(useAppearance().textScale, maxScale);
  const { fontFamily, fontSize, lineHeightRatio, growthRatio } = TEXT_STYLES[variant];
  const scaledSize = fontSize * (scale > 1 ? 1 + (scale - 1) * growthRatio : scale);
  return {
    fontFamily,
    fontSize: scaledSize,
    lineHeight: Math.round(scaledSize * lineHeightRatio),
    letterSpacing: fontSize >= 20 ? -0.4 : 0,
  };
}

export function AppText({
  variant = 'body',
  color = 'text',
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textStyle = useTextStyle(variant, maxScale);
  const colors = useColors();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[textStyle, { color: colors[color] }, style]}
    />
  );
}
