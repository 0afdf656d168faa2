import { useNavigation } from '@react-navigation/native';

import type { SituationSummary } from '../../schemas/content';

/** Returns a function that opens a situation. "Próxima situação" and "Pular" then follow `list`. */
export function useOpenSituation(): (
  situation: SituationSummary,
  list: readonly SituationSummary[],
) => void {
  const navigation = useNavigation();
  return (situation, list) =>
    navigation.navigate('Situation', {
      situationId: situation.id,
      listIds: list.map(({ id }) => id),
    });
}
