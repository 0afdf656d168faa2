import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { DayRecords } from '../../components/diary/calendar/DayRecords';
import { MonthCard } from '../../components/diary/calendar/MonthCard';
import { useDiarySelection } from '../../components/diary/calendar/useDiarySelection';
import { WideColumn } from '../../components/diary/calendar/WideColumn';
import { ChartLink } from '../../components/diary/charts/ChartLink';
import { GuidedNoteLink } from '../../components/diary/entry/GuidedNoteLink';
import { useTags } from '../../components/diary/tags/useTags';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { ShortcutRow, ShortcutTile } from '../../components/ui/ShortcutTile';
import { Skeleton } from '../../components/ui/Skeleton';
import { TextLink } from '../../components/ui/TextLink';
import { useQuery } from '../../hooks/useQuery';
import { useMoodEntryStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

export function DiaryScreen(): ReactElement {
  const navigation = useNavigation();
  const readMonth = useMoodEntryStore((state) => state.readMonth);
  const { month, date, selectMonth, selectDate } = useDiarySelection();
  const { value, loadStatus } = useQuery(useCallback(() => readMonth(month), [readMonth, month]));
  const records = value?.month === month ? value : null;
  const [isDayRevealed, setIsDayRevealed] = useState(false);
  useTags();

  return (
    <Screen>
      <WideColumn>
        <ShortcutRow>
          <ShortcutTile
            icon={Plus}
            label={translate('diary.shortcuts.checkIn')}
            onPress={() => navigation.navigate('CheckIn', {})}
          />
          <ShortcutTile
            icon={ChartNoAxesColumn}
            label={translate('diary.shortcuts.patterns')}
            onPress={() => navigation.navigate('Patterns')}
          />
          <ShortcutTile
            icon={ClipboardList}
            label={translate('diary.shortcuts.screeners')}
            onPress={() => navigation.navigate('Screeners')}
          />
          <ShortcutTile
            icon={Stethoscope}
            label={translate('diary.shortcuts.report')}
            onPress={() => navigation.navigate('Report')}
          />
        </ShortcutRow>
        {loadStatus !== 'loading' && (
          <LoadGate status={loadStatus}>
            <ReadProblemNotice />
          </LoadGate>
        )}
        <MonthCard
          entries={records?.entries ?? []}
          onSelectMonth={(nextMonth) => {
            setIsDayRevealed(false);
            selectMonth(nextMonth);
          }}
          onSelectDate={(nextDate) => {
            setIsDayRevealed(true);
            selectDate(nextDate);
          }}
        />
        {loadStatus === 'loading' && <Skeleton rowCount={1} />}
        {records && date && <DayRecords date={date} records={records} isRevealed={isDayRevealed} />}
        {records && !date && (
          <AppText variant="caption" color="textMuted" className="px-2.5">
            {translate('diary.calendar.hint', { count: records.entries.length })}
          </AppText>
        )}
        <RowGroup>
          <GuidedNoteLink variant="grouped" />
          <ListRow
            variant="grouped"
            icon={Search}
            title={translate('diary.search.open')}
            subtitle={translate('diary.search.subtitle')}
            onPress={() => navigation.navigate('DiarySearch', {})}
          />
          <ChartLink variant="grouped" />
        </RowGroup>
        <View className="px-2.5 pt-1">
          <AppText variant="caption" color="textMuted">
            {translate('diary.localOnly')}
          </AppText>
          <TextLink
            label={translate('diary.changePhone')}
            onPress={() => navigation.navigate('ChangePhone')}
          />
        </View>
      </WideColumn>
    </Screen>
  );
}
