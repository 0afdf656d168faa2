import { useState } from 'react';

import { cleanText, findTextProblem } from '../domain/common/text';
import { translate } from '../i18n/translate';

const FILTER_MAX_LENGTH = 100;

interface SearchInput {
  /** The cleaned input. It is empty while `isTooLong`. */
  query: string;
  isTooLong: boolean;
  /** Props for `TextField`. */
  field: {
    value: string;
    onChangeText(text: string): void;
    error: string | undefined;
  } & typeof KEYBOARD_PROPS;
}

const KEYBOARD_PROPS = {
  returnKeyType: 'search',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

/** The state of a field that filters the user's own texts. The input is never stored. */
export function useSearchInput(): SearchInput {
  const [input, setInput] = useState('');
  const isTooLong = findTextProblem(input, FILTER_MAX_LENGTH) === 'tooLong';
  const error = isTooLong
    ? translate('common.textProblem.tooLong', { maxLength: FILTER_MAX_LENGTH })
    : undefined;
  return {
    query: isTooLong ? '' : cleanText(input),
    isTooLong,
    field: { ...KEYBOARD_PROPS, value: input, onChangeText: setInput, error },
  };
}
