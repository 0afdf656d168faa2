import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MoodEntryRow } from '../../components/diary/MoodEntryRow';
import { PeriodPicker } from '../../components/diary/PeriodPicker';
import { useMoodHistory } from '../../components/diary/useMoodHistory';
import { ListScreen } from '../../components/layout/ListScreen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { EmptyState } from '../../components/ui/EmptyState';
import { InlineConfirmation } from '../../components/ui/InlineConfirmation';
import { Notice } from '../../components/ui/Notice';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useCheckInStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatDayHeading } from '../../i18n/formatDayHeading';
import { translate } from '../../i18n/translate';
import type { MoodEntry } from '../../schemas/moodEntry';

export function MoodEntriesScreen(): ReactElement {
  const { accessibility } = useServices();
  const today = useToday();
  const { period, setPeriod, removeEntry } = useCheckInStore((state) => state);
  const { history, loadStatus } = useMoodHistory();
  const entries = history?.entries ?? [];
  const [confirmingId, setConfirmingId] = useState<string | null>(null);
  const [attemptedId, setAttemptedId] = useState<string | null>(null);

  const removal = useAction(async (entry: MoodEntry) => {
    setAttemptedId(entry.id);
    await removeEntry(entry);
    accessibility.announceMessage(translate('diary.removed'));
  });

  const rows = entries.map((entry, index) => ({
    entry,
    isFirstOfDay: entries[index - 1]?.date !== entry.date,
  }));

  return (
    <ListScreen
      items={rows}
      getKey={({ entry }) => entry.id}
      renderItem={({ entry, isFirstOfDay }) => (
        <View className="gap-2">
          {isFirstOfDay && <SectionHeading {...formatDayHeading(entry.date, today)} />}
          <MoodEntryRow entry={entry} onRemove={() => setConfirmingId(entry.id)} />
          {entry.id === confirmingId && (
            <InlineConfirmation
              message={translate('diary.removeQuestion')}
              confirmLabel={translate('diary.removeConfirm')}
              onConfirm={() => void removal.runAction(entry)}
              onCancel={() => setConfirmingId(null)}
            />
          )}
          {entry.id === attemptedId && removal.error && (
            <Notice tone="crisis" message={translate('checkIn.removalFailed')} />
          )}
        </View>
      )}
    >
      <PeriodPicker value={period} onChange={setPeriod} />
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        {entries.length === 0 && (
          <EmptyState
            icon={NotebookPen}
            title={translate('diary.emptyTitle')}
            body={translate('diary.emptyList')}
          />
        )}
      </LoadGate>
    </ListScreen>
  );
}
