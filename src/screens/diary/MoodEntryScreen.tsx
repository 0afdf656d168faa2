import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { useDiarySelection } from '../../components/diary/calendar/useDiarySelection';
import { EntrySummaryCard } from '../../components/diary/entry/EntrySummaryCard';
import { useMoodEntryForm } from '../../components/diary/entry/useMoodEntryForm';
import { TagPicker } from '../../components/diary/tags/TagPicker';
import { useTags } from '../../components/diary/tags/useTags';
import { DraftNotice } from '../../components/forms/DraftNotice';
import { FormFeedback } from '../../components/forms/FormFeedback';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { RemoveControl } from '../../components/storage/RemoveControl';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { TextLink } from '../../components/ui/TextLink';
import { TAG_GROUPS } from '../../constants/diaryTags';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useServices } from '../../hooks/useServices';
import { useMoodEntryStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { MoodEntry } from '../../schemas/moodEntry';

/** Edits, moves or deletes a stored entry. */
export function MoodEntryScreen({ route }: StaticScreenProps<{ entry: MoodEntry }>): ReactElement {
  const { entry } = route.params;
  const navigation = useNavigation();
  const { accessibility } = useServices();
  const { closeScreen } = useRouteActions();
  const { selectDate } = useDiarySelection();
  const removeEntry = useMoodEntryStore((state) => state.removeEntry);
  const { loadStatus: tagStatus } = useTags();
  const form = useMoodEntryForm(entry, ({ date }) => {
    if (date !== entry.date) selectDate(date);
    closeScreen();
  });

  async function removeAndClose(): Promise<void> {
    await removeEntry(entry);
    form.discardDraft();
    accessibility.announceMessage(translate('diary.entry.removed'));
    closeScreen();
  }

  const noteSection = (
    <>
      <TextField {...form.getField('note')} label={translate('diary.entry.note')} />
      <FormFeedback form={form} />
    </>
  );
  // An existing note is rendered above the tags, because it is the main content of the entry.
  const isNoteFirst = entry.note !== undefined;

  return (
    <Screen footer={<Button label={translate('diary.finish')} onPress={form.submitForm} />}>
      <DraftNotice draft={form} />
      <EntrySummaryCard entry={entry} form={form} />
      {isNoteFirst && noteSection}
      <LoadGate status={tagStatus}>
        {TAG_GROUPS.map((group) => (
          <TagPicker
            key={group}
            group={group}
            selectedIds={form.value.tagIds}
            onChange={(tagIds) => form.setFields({ tagIds })}
          />
        ))}
        <TextLink
          icon={Tags}
          label={translate('diary.tags.edit')}
          onPress={() => navigation.navigate('DiaryTags')}
          className="-my-1"
        />
      </LoadGate>
      {!isNoteFirst && noteSection}
      <RemoveControl
        label={translate('diary.entry.remove')}
        question={translate('diary.entry.removeQuestion')}
        confirmLabel={translate('diary.entry.removeConfirm')}
        failureMessage={translate('diary.entry.removalFailed')}
        onRemove={removeAndClose}
      />
    </Screen>
  );
}
