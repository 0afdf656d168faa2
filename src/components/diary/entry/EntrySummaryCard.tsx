import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useToday } from '../../../hooks/useToday';
import { formatTimestamp } from '../../../i18n/formatDayHeading';
import { translate } from '../../../i18n/translate';
import { type MoodEntry, SCALE_NAMES } from '../../../schemas/moodEntry';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ScrollTarget } from '../../ui/ScrollTarget';
import { TextLink } from '../../ui/TextLink';
import { SupportOffer } from '../checkIn/SupportOffer';
import { ScalePicker } from '../scale/ScalePicker';
import { TimestampPicker } from './TimestampPicker';
import type { MoodEntryForm } from './useMoodEntryForm';

/** The day, time, mood and energy of the entry that `form` edits. */
export function EntrySummaryCard({
  entry,
  form,
}: {
  entry: MoodEntry;
  form: MoodEntryForm;
}): ReactElement {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timestamp = form.value.timestamp ?? entry;
  const toggleKey = isPickerOpen ? 'closeTimestamp' : 'changeTimestamp';
  return (
    <>
      <Card variant="flush" className="gap-1.5 px-4 pb-3 pt-1">
        <View className="-mb-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText role="heading" variant="heading" className="shrink py-2">
            {formatTimestamp(timestamp, today)}
          </AppText>
          <TextLink
            icon={CalendarIcon}
            label={translate(`diary.entry.${toggleKey}`)}
            accessibleName={translate(`diary.entry.${toggleKey}Label`)}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        </View>
        {!isPickerOpen &&
          SCALE_NAMES.map((scale) => (
            <ScalePicker
              key={scale}
              scale={scale}
              answer={form.value[scale]}
              onChange={(answer) => form.setFields({ [scale]: answer })}
            />
          ))}
        {!isPickerOpen && form.value.mood === 1 && entry.mood !== 1 && (
          <ScrollTarget>
            <SupportOffer />
          </ScrollTarget>
        )}
      </Card>
      {form.errors.timestamp && <Notice tone="crisis" message={form.errors.timestamp} />}
      {isPickerOpen && (
        <TimestampPicker
          timestamp={timestamp}
          onChange={(value) => form.setFields({ timestamp: value })}
        />
      )}
    </>
  );
}
