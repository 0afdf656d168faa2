import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { translate } from '../../../i18n/translate';
import { ListRow } from '../../ui/ListRow';

export function GuidedNoteLink({ variant }: { variant?: 'grouped' }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      variant={variant}
      icon={NotebookPen}
      title={translate('diary.guidedNote.title')}
      subtitle={translate('diary.guidedNote.subtitle')}
      onPress={() => navigation.navigate('GuidedNote')}
    />
  );
}
