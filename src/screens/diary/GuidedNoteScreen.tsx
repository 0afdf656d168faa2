import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Wind from 'lucide-react-native/icons/wind';
import { type ReactElement, useState } from 'react';

import { GuidedNoteForm } from '../../components/diary/entry/GuidedNoteForm';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useMoodEntryStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

export function GuidedNoteScreen(): ReactElement {
  const navigation = useNavigation();
  const { closeScreen } = useRouteActions();
  const setSelection = useMoodEntryStore((state) => state.setSelection);
  const [isSaved, setIsSaved] = useState(false);
  useAnnouncement(isSaved ? translate('diary.guidedNote.saved') : null);

  function showEnding(): void {
    // Resets the selection, so that Diário opens on today, the date of the note.
    setSelection(null);
    setIsSaved(true);
  }

  if (!isSaved) return <GuidedNoteForm onSaved={showEnding} />;
  return (
    <Screen footer={<Button label={translate('diary.finish')} onPress={closeScreen} />}>
      <EmptyState
        icon={NotebookPen}
        title={translate('diary.guidedNote.saved')}
        body={translate('diary.guidedNote.ending')}
      />
      <ListRow
        icon={Wind}
        title={translate('diary.breathe')}
        subtitle={translate('diary.guidedNote.breatheDetail')}
        onPress={() => navigation.navigate('Breathing')}
      />
      <ListRow
        icon={MessageSquareText}
        title={translate('diary.guidedNote.conversation')}
        subtitle={translate('diary.guidedNote.conversationDetail')}
        onPress={() => navigation.navigate('Conversations')}
      />
    </Screen>
  );
}
