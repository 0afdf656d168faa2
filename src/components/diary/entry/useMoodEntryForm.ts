import { NOTE_MAX_LENGTH } from '../../../constants/limits';
import { getTimestamp, type Timestamp } from '../../../domain/common/localTime';
import { cleanText } from '../../../domain/common/text';
import { isInFuture } from '../../../domain/diary/entryTimestamp';
import { defineDraft } from '../../../hooks/useDraft';
import { type Form, useForm } from '../../../hooks/useForm';
import { useServices } from '../../../hooks/useServices';
import { useMoodEntryStore } from '../../../hooks/useStores';
import { translate } from '../../../i18n/translate';
import { hasBothAnswers, type MoodEntry, type ScaleAnswers } from '../../../schemas/moodEntry';

interface MoodEntryFields extends ScaleAnswers {
  /** Null until the user changes the day or the time. */
  timestamp: Timestamp | null;
  tagIds: string[];
  note: string;
}

export type MoodEntryForm = Form<MoodEntryFields, 'note'>;

const MOOD_ENTRY_DRAFT = defineDraft<MoodEntryFields>();

/** Edits a stored `entry`. `onSaved` receives the entry as it is stored afterwards. */
export function useMoodEntryForm(
  entry: MoodEntry,
  onSaved: (entry: MoodEntry) => void,
): MoodEntryForm {
  const { clock } = useServices();
  const saveEntry = useMoodEntryStore((state) => state.saveEntry);
  const { mood, energy, tagIds = [], note = '' } = entry;

  const form: MoodEntryForm = useForm({
    draft: MOOD_ENTRY_DRAFT,
    draftId: entry.id,
    initialValue: { mood, energy, tagIds, note, timestamp: null },
    textFields: { note: { maxLength: NOTE_MAX_LENGTH, isOptional: true, keepsLines: true } },
    crisisPolicy: 'save',
    findErrors: (fields) => ({
      timestamp:
        fields.timestamp && isInFuture(fields.timestamp, getTimestamp(clock.getNow()))
          ? translate('diary.entry.inFuture')
          : undefined,
      note:
        hasBothAnswers(fields) || cleanText(fields.note) !== ''
          ? undefined
          : translate('diary.entry.empty'),
    }),
    async onSubmit({ timestamp, ...fields }) {
      const editedEntry = {
        ...entry,
        ...timestamp,
        ...fields,
        tagIds: fields.tagIds.length > 0 ? fields.tagIds : undefined,
        note: fields.note === '' ? undefined : fields.note,
      };
      if (form.isChanged) await saveEntry(editedEntry, entry);
      onSaved(editedEntry);
    },
  });
  return form;
}
