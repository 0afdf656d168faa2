import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Friend } from '../../../contract/models';
import { CUTE_ANIMAL_IDS } from '../../constants/animals';
import { useAction } from '../../hooks/useAction';
import { useAppearance } from '../../hooks/useAppearance';
import { useFriendPictureStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { RadioTile } from '../ui/RadioTile';
import { AnimalPicture } from './AnimalPicture';
import { useFriendIdentity } from './useFriendIdentity';

/** A radio group of the animals. A tap saves the choice. */
export function FriendPicturePicker({ friend }: { friend: Friend }): ReactElement {
  const { isLargeText } = useAppearance();
  const { name, animalId: checkedId } = useFriendIdentity(friend);
  const save = useAction(useFriendPictureStore((state) => state.savePicture));
  return (
    <>
      <AppText color="textMuted">{translate('friends.picture.body', { name })}</AppText>
      <SaveErrorNotice error={save.error} />
      <View
        role="radiogroup"
        aria-label={translate('friends.picture.title')}
        className="flex-row flex-wrap gap-2.5"
      >
        {CUTE_ANIMAL_IDS.map((animalId) => {
          const label = translate(`sos.gallery.animals.${animalId}.name`);
          return (
            <RadioTile
              key={animalId}
              label={label}
              isChecked={animalId === checkedId}
              onPress={() => save.runAction(friend.id, animalId)}
              className={`grow items-center gap-1 ${isLargeText ? 'basis-full' : 'basis-[45%]'}`}
            >
              <AnimalPicture animalId={animalId} size={80} />
              <AppText variant="small" className="text-center">
                {label}
              </AppText>
              {animalId === checkedId && <CheckMark />}
            </RadioTile>
          );
        })}
      </View>
    </>
  );
}
