import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, TextInput, type TextInputProps, View } from 'react-native';

import { cleanText } from '../../domain/common/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance, useColors } from '../../hooks/useAppearance';
import { useScrollToView } from '../../hooks/useScrollToView';
import { translate } from '../../i18n/translate';
import { countCharacters } from '../../schemas/text';
import { AppText, useTextStyle } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a character count. Input is never truncated; the form refuses it. */
  maxLength?: number;
}

export function TextField({
  label,
  hint,
  error,
  maxLength,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const { colorScheme } = useAppearance();
  const { fontFamily, fontSize } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  useAnnouncement(error);

  // At the top of the screen, the field and the button below it are clear of the keyboard.
  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(containerRef, 'top'),
    );
    return () => subscription.remove();
  }, [isFocused, scrollToView]);

  const restingBorderClass = isFocused ? 'border-primary' : 'border-outline';
  const length = countCharacters(cleanText(inputProps.value));
  return (
    <View ref={containerRef} collapsable={false} className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      <TextInput
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        {...inputProps}
        aria-label={label}
        accessibilityHint={error ?? hint}
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`rounded-button border-[1.5px] bg-surface px-4 py-3 text-text ${inputProps.multiline ? 'min-h-32' : 'min-h-14'} ${error ? 'border-crisis' : restingBorderClass}`}
        style={{ fontFamily, fontSize }}
      />
      {error && (
        <AppText variant="label" color="crisis">
          {error}
        </AppText>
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
