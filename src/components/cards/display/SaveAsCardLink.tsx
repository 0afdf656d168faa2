import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CARD_TEXT_MAX_LENGTH } from '../../../constants/limits';
import { findTextProblem } from '../../../domain/common/text';
import { useAction } from '../../../hooks/useAction';
import { useCommunicationCardStore } from '../../../hooks/useStores';
import { translate } from '../../../i18n/translate';
import { SaveErrorNotice } from '../../storage/SaveErrorNotice';
import { Notice } from '../../ui/Notice';
import { StatusLine } from '../../ui/StatusLine';
import { TextLink } from '../../ui/TextLink';

/**
 * Stores `text` as a card, without the crisis check. It must be the last child of an `ActionRow`.
 */
export function SaveAsCardLink({ text }: { text: string }): ReactElement {
  const saveTextOnce = useCommunicationCardStore((state) => state.saveTextOnce);
  const [result, setResult] = useState<'saved' | 'tooLong' | null>(null);
  const save = useAction(async () => {
    if (findTextProblem(text, CARD_TEXT_MAX_LENGTH, true)) return setResult('tooLong');
    await saveTextOnce(text);
    setResult('saved');
  });

  if (result === 'saved') return <StatusLine message={translate('cards.editor.saved')} />;
  return (
    <>
      <TextLink
        icon={BookmarkPlus}
        label={translate('cards.writing.save')}
        onPress={save.runAction}
      />
      <View className="w-full">
        {result === 'tooLong' && (
          <Notice
            message={translate('cards.writing.tooLongToSave', { maxLength: CARD_TEXT_MAX_LENGTH })}
          />
        )}
        <SaveErrorNotice error={save.error} />
      </View>
    </>
  );
}
