import type { Friend } from '../../../contract/models';
import type { CuteAnimalId } from '../../constants/animals';
import { getDefaultAnimalId } from '../../domain/friends/friendPictures';
import { useFriendPictureStore, useFriendsStore } from '../../hooks/useStores';
import { formatFriendName } from '../../i18n/formatFriend';

/** Returns the label and the picture that distinguish `friend` from the others in the list. */
export function useFriendIdentity(friend: Friend): { name: string; animalId: CuteAnimalId } {
  const friends = useFriendsStore(({ list }) => list?.friends) ?? [];
  const picture = useFriendPictureStore(({ pictures }) =>
    pictures.find(({ id }) => id === friend.id),
  );
  return {
    name: formatFriendName(friend, friends),
    animalId: picture?.animalId ?? getDefaultAnimalId(friend.id, friends),
  };
}
