import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useAppearance } from './useAppearance';

/** Returns a function that hides the keyboard and opens Crisis in this screen's colour scheme. */
export function useOpenCrisis(): (reason?: 'text' | 'unsavedText') => void {
  const navigation = useNavigation();
  const isDark = useAppearance().colorScheme === 'dark';
  return (reason) => {
    Keyboard.dismiss();
    navigation.navigate('Crisis', { reason, isDark });
  };
}
