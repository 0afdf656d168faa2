import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '../../constants/designTokens';
import {
  LONG_WORD_MAX_FONT_SIZE,
  TEXT_STYLES,
  type TextVariant,
  WIDE_LINE_SPACING_RATIO,
} from '../../constants/typography';
import { useAppearance, useColors } from '../../hooks/useAppearance';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Only for text in the header, the tab bar or a drawing, which cannot scroll or wrap. */
  maxScale?: number;
  /** Limits the font size to `LONG_WORD_MAX_FONT_SIZE`, at which a long word fits a narrow card. */
  hasLongWords?: boolean;
}

/** Returns the font of `variant`. It includes the phone's font scale: disable `allowFontScaling`. */
export function useTextStyle(
  variant: TextVariant,
  maxScale = Infinity,
  maxFontSize = Infinity,
): TextStyle {
  const { textScale, isLineSpacingWide } = useAppearance();
  const scale = Math.min(textScale, maxScale);
  // Text with a `maxScale` is in a fixed-height area, so wide line spacing does not apply to it.
  const extraRatio = isLineSpacingWide && maxScale === Infinity ? WIDE_LINE_SPACING_RATIO : 0;
  const { fontFamily, fontSize, lineHeightRatio, growthRatio } = TEXT_STYLES[variant];
  const scaledSize = Math.min(
    fontSize * (scale > 1 ? 1 + (scale - 1) * growthRatio : scale),
    maxFontSize,
  );
  return {
    fontFamily,
    fontSize: scaledSize,
    lineHeight: Math.round(scaledSize * (lineHeightRatio + extraRatio)),
    letterSpacing: fontSize >= 20 ? -0.4 : 0,
  };
}

export function AppText({
  variant = 'body',
  color = 'text',
  maxScale,
  hasLongWords = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textStyle = useTextStyle(
    variant,
    maxScale,
    hasLongWords ? LONG_WORD_MAX_FONT_SIZE : Infinity,
  );
  const colors = useColors();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[textStyle, { color: colors[color], maxWidth: '100%' }, style]}
    />
  );
}
