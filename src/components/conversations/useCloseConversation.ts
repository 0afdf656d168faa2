import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function that closes every screen of `conversationId`, and leaves Crisis open. */
export function useCloseConversation(conversationId: string): () => void {
  const navigation = useNavigation();
  const hasConversationId = (params: object = {}): boolean =>
    'conversationId' in params && params.conversationId === conversationId;

  return () =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ params }) => !hasConversationId(params));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
