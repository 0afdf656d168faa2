import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useCallback, useRef } from 'react';
import { TextInput, View } from 'react-native';

import { useAppearance, useColors } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { useTextStyle } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
  onSubmit(): void;
}

const ClearButton = memo(function ClearButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Touchable
      label={translate('search.clear')}
      onPress={onPress}
      className="-ml-3 items-center justify-center"
    >
      <Icon icon={X} color="textMuted" />
    </Touchable>
  );
});

export function SearchField({ query, onChange, onSubmit }: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const colors = useColors();
  const { colorScheme, isLargeText } = useAppearance();
  const { fontFamily, fontSize } = useTextStyle('body');

  const clearQuery = useCallback(() => {
    onChange('');
    inputRef.current?.focus();
  }, [onChange]);

  return (
    <View className="flex-row items-center gap-3 rounded-button border-[1.5px] border-primary bg-surface pl-[14.5px] pr-1">
      {!isLargeText && <Icon icon={Search} color="primary" size={20} />}
      {/* Without autocorrection and autofill, the keyboard is asked not to learn the query. */}
      <TextInput
        ref={inputRef}
        autoFocus
        role="searchbox"
        aria-label={translate('search.field')}
        placeholder={translate(isLargeText ? 'search.title' : 'search.field')}
        value={query}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        returnKeyType="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        className="min-h-[53px] min-w-0 flex-1 px-0 py-2 text-text"
        style={{ fontFamily, fontSize }}
      />
      {query !== '' && <ClearButton onPress={clearQuery} />}
    </View>
  );
}
