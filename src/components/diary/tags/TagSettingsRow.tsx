import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useDiaryTagStore } from '../../../hooks/useStores';
import { getTagName } from '../../../i18n/formatDiary';
import { translate } from '../../../i18n/translate';
import type { DiaryTag } from '../../../schemas/diaryTag';
import { StoredSwitchRow } from '../../storage/StoredSwitchRow';
import { TextLink } from '../../ui/TextLink';
import { TagNameForm } from './TagNameForm';

/** Shows or hides `tag`. Only the user's own tags can be renamed. */
export function TagSettingsRow({ tag }: { tag: DiaryTag }): ReactElement {
  const saveTag = useDiaryTagStore((state) => state.saveTag);
  const [isRenaming, setIsRenaming] = useState(false);
  const name = getTagName(tag);
  const renameLabel = translate('diary.tags.rename');
  return (
    <>
      <StoredSwitchRow
        title={name}
        isOn={!tag.isHidden}
        onSave={(isOn) => saveTag({ ...tag, isHidden: !isOn })}
      />
      {tag.name !== null && !isRenaming && (
        <TextLink
          icon={Pencil}
          label={renameLabel}
          accessibleName={`${renameLabel}: ${name}`}
          onPress={() => setIsRenaming(true)}
          className="-mt-3 px-4"
        />
      )}
      {isRenaming && (
        <View className="gap-3 px-4 pb-4">
          <TagNameForm group={tag.group} tag={tag} onClose={() => setIsRenaming(false)} />
        </View>
      )}
    </>
  );
}
