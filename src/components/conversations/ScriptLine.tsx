import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ColorToken } from '../../constants/designTokens';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface ScriptLineProps {
  text: string;
  color?: ColorToken;
  className?: string;
}

/** Renders one line of the script. A tap opens `text` in `CardDisplay`. */
export function ScriptLine({ text, color, className = '' }: ScriptLineProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      label={text}
      accessibilityHint={translate('conversations.page.displayAction')}
      onPress={() => navigation.navigate('CardDisplay', { text })}
      className={`justify-center ${className}`}
    >
      <AppText hasLongWords variant="scene" color={color}>
        {text}
      </AppText>
    </Touchable>
  );
}
