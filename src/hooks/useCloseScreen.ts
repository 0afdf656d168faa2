import { useNavigation } from '@react-navigation/native';

/** Returns a `goBack` for the end of a save. It never closes a screen opened since, such as Crisis. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
