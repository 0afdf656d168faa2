import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { ListScreen } from '../../components/layout/ListScreen';
import { useReport } from '../../components/report/useReport';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { StoredCheckboxRow } from '../../components/storage/StoredCheckboxRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { REPORT_NOTE_MAX_COUNT } from '../../constants/consultationLimits';
import { getNoteExcerpt } from '../../domain/diary/noteSearch';
import { listChosenNotes, type NoteEntry } from '../../domain/report/report';
import { useReportStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatTimestamp } from '../../i18n/formatDayHeading';
import { translate } from '../../i18n/translate';
import { getListableText } from '../../i18n/formatListedText';

/** Chooses the notes of the report one by one. There is deliberately no control to choose all. */
export function ReportNotesScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { report, loadStatus } = useReport();
  const updateOptions = useReportStore((state) => state.updateOptions);
  const notes = report?.data.notes ?? [];
  const chosenNotes = report ? listChosenNotes(report.data, report.options) : [];
  const limit = { maxCount: REPORT_NOTE_MAX_COUNT };
  const isFull = chosenNotes.length >= REPORT_NOTE_MAX_COUNT;

  /** Also removes the ids that are not in `notes`, so that they do not count towards the limit. */
  function saveChoice(noteId: string, isChosen: boolean): Promise<void> {
    return updateOptions(({ noteIds }) => ({
      noteIds: notes
        .map(({ id }) => id)
        .filter((id) => (id === noteId ? isChosen : noteIds.includes(id))),
    }));
  }

  function renderNote(entry: NoteEntry): ReactElement {
    const text = getListableText(entry.note);
    return (
      <StoredCheckboxRow
        key={entry.id}
        title={formatTimestamp(entry, today)}
        subtitle={text ? getNoteExcerpt(text, '') : translate('report.notes.concealed')}
        isChecked={chosenNotes.includes(entry)}
        limitMessage={isFull ? translate('report.notes.full', limit) : undefined}
        onSave={(isChosen) => saveChoice(entry.id, isChosen)}
      />
    );
  }

  return (
    <ListScreen isGrouped items={notes} getKey={({ id }) => id} renderItem={renderNote}>
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        {notes.length > 0 ? (
          <AppText color="textMuted">{translate('report.notes.introduction', limit)}</AppText>
        ) : (
          <EmptyState
            icon={NotebookPen}
            title={translate('report.notes.emptyTitle')}
            body={translate('report.notes.emptyBody')}
          >
            <Button
              variant="secondary"
              label={translate('report.notes.changePeriod')}
              onPress={navigation.goBack}
            />
          </EmptyState>
        )}
      </LoadGate>
    </ListScreen>
  );
}
