import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckInCard } from '../../components/checkIn/CheckInCard';
import { HistoryCard } from '../../components/diary/HistoryCard';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { TextLink } from '../../components/ui/TextLink';
import { translate } from '../../i18n/translate';

export function DiaryScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <CheckInCard />
      <HistoryCard />
      <ListRow
        icon={ClipboardList}
        tone="accent"
        title={translate('diary.screenersTitle')}
        subtitle={translate('diary.screenersSubtitle')}
        onPress={() => navigation.navigate('Screeners')}
      />
      <ListRow
        icon={FileText}
        title={translate('diary.reportTitle')}
        subtitle={translate('diary.reportSubtitle')}
        onPress={() => navigation.navigate('Report')}
      />
      <View className="px-4 pt-1">
        <AppText variant="caption" color="textMuted">
          {translate('diary.localOnly')}
        </AppText>
        <TextLink
          label={translate('diary.changePhone')}
          onPress={() => navigation.navigate('ChangePhone')}
        />
      </View>
    </Screen>
  );
}
