import type { ReactElement } from 'react';

import type { TagGroup } from '../../../constants/diaryTags';
import { OWN_TAG_MAX_COUNT, TAG_NAME_MAX_LENGTH } from '../../../constants/limits';
import { foldText } from '../../../domain/common/text';
import { shortenId } from '../../../domain/diary/shortId';
import { useDiaryTagStore } from '../../../hooks/useStores';
import { defineTextDraft, useTextForm } from '../../../hooks/useTextForm';
import { getTagName } from '../../../i18n/formatDiary';
import { translate } from '../../../i18n/translate';
import type { DiaryTag } from '../../../schemas/diaryTag';
import { DraftNotice } from '../../forms/DraftNotice';
import { FormFeedback } from '../../forms/FormFeedback';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ScrollTarget } from '../../ui/ScrollTarget';
import { TextField } from '../../ui/TextField';

const TAG_NAME_DRAFT = defineTextDraft();

interface TagNameFormProps {
  group: TagGroup;
  /** The tag to rename. Without it, the form creates a tag, or shows again the one with that name. */
  tag?: DiaryTag;
  /** Receives the id of the saved tag, or undefined when the user cancels. */
  onClose(tagId?: string): void;
}

export function TagNameForm({ group, tag, onClose }: TagNameFormProps): ReactElement {
  const { tags, saveTag } = useDiaryTagStore((state) => state);

  function findOtherTag(name: string): DiaryTag | undefined {
    const foldedName = foldText(name);
    return tags.find((other) => other.id !== tag?.id && foldText(getTagName(other)) === foldedName);
  }

  function findError(name: string): string | undefined {
    if (findOtherTag(name)) return tag && translate('diary.tags.duplicate');
    const isFull = tags.filter((other) => other.name !== null).length >= OWN_TAG_MAX_COUNT;
    return isFull && !tag
      ? translate('diary.tags.tooMany', { maxCount: OWN_TAG_MAX_COUNT })
      : undefined;
  }

  const form = useTextForm({
    draft: TAG_NAME_DRAFT,
    draftId: tag?.id ?? group,
    initialValue: tag?.name ?? '',
    maxLength: TAG_NAME_MAX_LENGTH,
    findError,
    async onSubmit(name, recordId) {
      const createdTag = findOtherTag(name) ?? { id: shortenId(recordId), group, name };
      const savedTag = tag ? { ...tag, name } : { ...createdTag, isHidden: false };
      await saveTag(savedTag);
      onClose(savedTag.id);
    },
  });

  function cancelForm(): void {
    form.discardDraft();
    onClose();
  }

  return (
    <ScrollTarget>
      <DraftNotice draft={form} />
      <TextField
        {...form.field}
        autoFocus
        label={translate(tag ? 'diary.tags.renameLabel' : 'diary.tags.newName')}
        hint={tag && translate('diary.tags.renameHint')}
      />
      <FormFeedback form={form} />
      <ButtonRow>
        <Button variant="plain" label={translate('common.cancel')} onPress={cancelForm} />
        <Button
          variant="secondary"
          label={translate('diary.tags.saveName')}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </ScrollTarget>
  );
}
