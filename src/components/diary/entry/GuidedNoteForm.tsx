import type { ReactElement } from 'react';

import { cleanText } from '../../../domain/common/text';
import {
  DECISIONS,
  GUIDED_ANSWER_MAX_LENGTH,
  type GuidedNoteAnswers,
} from '../../../domain/diary/guidedNote';
import { shortenId } from '../../../domain/diary/shortId';
import { defineDraft } from '../../../hooks/useDraft';
import { useForm } from '../../../hooks/useForm';
import { useServices } from '../../../hooks/useServices';
import { useMoodEntryStore } from '../../../hooks/useStores';
import { formatGuidedNote } from '../../../i18n/formatDiary';
import { translate } from '../../../i18n/translate';
import { createDatedRecord } from '../../../stores/createDatedRecord';
import { DraftNotice } from '../../forms/DraftNotice';
import { FormFeedback } from '../../forms/FormFeedback';
import { Screen } from '../../layout/Screen';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { ScrollTarget } from '../../ui/ScrollTarget';
import { TextField } from '../../ui/TextField';

const GUIDED_NOTE_DRAFT = defineDraft<GuidedNoteAnswers>();
const ANSWER_RULES = { maxLength: GUIDED_ANSWER_MAX_LENGTH, isOptional: true, keepsLines: true };
const OPENING_QUESTIONS = ['facts', 'assumptions'] as const;

/** Asks three questions, and stores the answers as the note of a new entry without mood or energy. */
export function GuidedNoteForm({ onSaved }: { onSaved(): void }): ReactElement {
  const services = useServices();
  const saveEntry = useMoodEntryStore((state) => state.saveEntry);
  const form = useForm({
    draft: GUIDED_NOTE_DRAFT,
    initialValue: { facts: '', assumptions: '', decision: null, action: '' },
    textFields: { facts: ANSWER_RULES, assumptions: ANSWER_RULES, action: ANSWER_RULES },
    crisisPolicy: 'save',
    findErrors: ({ facts, assumptions, action }) =>
      cleanText(facts + assumptions + action) === ''
        ? { facts: translate('diary.guidedNote.empty') }
        : {},
    async onSubmit(answers, recordId) {
      const note = formatGuidedNote(answers);
      await saveEntry({ ...createDatedRecord(services), id: shortenId(recordId), note });
      onSaved();
    },
  });
  const actionQuestion = translate('diary.guidedNote.questions.action');

  return (
    <Screen
      footer={<Button label={translate('diary.guidedNote.save')} onPress={form.submitForm} />}
    >
      <AppText color="textMuted">{translate('diary.guidedNote.introduction')}</AppText>
      <DraftNotice draft={form} />
      {OPENING_QUESTIONS.map((question) => (
        <TextField
          key={question}
          {...form.getField(question)}
          label={translate(`diary.guidedNote.questions.${question}`)}
          placeholder={translate(`diary.guidedNote.hints.${question}`)}
        />
      ))}
      <AppText variant="label">{actionQuestion}</AppText>
      <ChipGroup role="radiogroup" label={actionQuestion}>
        {DECISIONS.map((decision) => (
          <Chip
            key={decision}
            selectionRole="radio"
            label={translate(`diary.guidedNote.decisions.${decision}`)}
            isSelected={decision === form.value.decision}
            onPress={() => form.setFields({ decision })}
          />
        ))}
      </ChipGroup>
      {(form.value.decision === 'yes' || form.value.action !== '') && (
        <ScrollTarget>
          <TextField
            {...form.getField('action')}
            label={translate('diary.guidedNote.actionLabel')}
          />
        </ScrollTarget>
      )}
      <FormFeedback form={form} />
    </Screen>
  );
}
