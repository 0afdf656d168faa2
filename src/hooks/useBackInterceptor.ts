import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `isEnabled`, the header's Back, Android's Back and the iOS swipe call `handleBack` instead
 * of closing the screen. A screen with steps uses it to return to the previous step.
 */
export function useBackInterceptor(isEnabled: boolean, handleBack: () => void): void {
  const navigation = useNavigation();

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    const isBack = action.type === 'GO_BACK' || action.type === 'POP';
    if (isBack) handleBack();
    else navigation.dispatch(action);
  });
}
