import { type ReactElement, useContext, useEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import type { TextVariant } from '../../constants/typography';
import { cleanFieldText } from '../../domain/common/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance, useColors } from '../../hooks/useAppearance';
import { ScrollAreaContext } from '../../hooks/useScrollToView';
import { translate } from '../../i18n/translate';
import { countCharacters } from '../../schemas/text';
import { AppText, useTextStyle } from './AppText';
import { ScrollTarget } from './ScrollTarget';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a character count. Input is never truncated; the form refuses it. */
  maxLength?: number;
  /** Makes the field multiline, with a Return key that inserts a line break. */
  keepsLines?: boolean;
  /** Each change scrolls to `error` again, because a repeated submission keeps the same error. */
  submitCount?: number;
  /** The type style of the typed text. */
  textVariant?: TextVariant;
}

export function TextField({
  label,
  hint,
  error,
  maxLength,
  keepsLines = false,
  submitCount,
  textVariant = 'body',
  multiline = keepsLines,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const { colorScheme } = useAppearance();
  const { fontFamily, fontSize } = useTextStyle(textVariant);
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const { registerFocusedField, scrollToView } = useContext(ScrollAreaContext);
  useAnnouncement(error);

  useEffect(
    () => (isFocused ? registerFocusedField(containerRef) : undefined),
    [isFocused, registerFocusedField],
  );

  // The whole field is revealed with its error, because the user has to edit it.
  useEffect(() => {
    if (error) scrollToView(containerRef);
  }, [error, submitCount, scrollToView]);

  const multilineHeightClass = textVariant === 'body' ? 'min-h-32' : 'min-h-48';
  const restingBorderClass = isFocused ? 'border-primary' : 'border-outline';
  const length = countCharacters(cleanFieldText(inputProps.value, keepsLines));
  return (
    <View ref={containerRef} collapsable={false} className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      <TextInput
        submitBehavior={keepsLines ? 'newline' : 'blurAndSubmit'}
        returnKeyType={keepsLines ? 'default' : 'done'}
        multiline={multiline}
        {...inputProps}
        aria-label={label}
        accessibilityHint={error ?? hint}
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        textAlignVertical={multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`rounded-button border-[1.5px] bg-surface px-4 py-3 text-text ${multiline ? multilineHeightClass : 'min-h-14'} ${error ? 'border-crisis' : restingBorderClass}`}
        style={{ fontFamily, fontSize }}
      />
      {error && (
        <ScrollTarget revealKey={submitCount}>
          <AppText variant="label" color="crisis">
            {error}
          </AppText>
        </ScrollTarget>
      )}
      {hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
      {maxLength !== undefined && (
        <AppText variant="caption" color="textMuted">
          {translate('common.characterCount', { length, maxLength })}
        </AppText>
      )}
    </View>
  );
}
