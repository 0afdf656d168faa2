import Eraser from 'lucide-react-native/icons/eraser';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useState } from 'react';

import { WRITTEN_ANSWER_MAX_LENGTH } from '../../../constants/limits';
import { cleanMultilineText, findTextProblem } from '../../../domain/common/text';
import type { Draft } from '../../../hooks/useDraft';
import { translate } from '../../../i18n/translate';
import { DraftNotice } from '../../forms/DraftNotice';
import { Screen } from '../../layout/Screen';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { TextField } from '../../ui/TextField';

interface WritingViewProps {
  draft: Draft<string>;
  onShow(text: string): void;
}

/**
 * Edits a typed answer. Unlike `useForm`, it keeps the draft after `onShow` and has no crisis
 * check.
 */
export function WritingView({ draft, onShow }: WritingViewProps): ReactElement {
  const [isBlankReported, setIsBlankReported] = useState(false);
  const maxLength = WRITTEN_ANSWER_MAX_LENGTH;
  const problem = findTextProblem(draft.value, maxLength, true);
  const isProblemShown = problem === 'tooLong' || (problem === 'blank' && isBlankReported);

  function showText(): void {
    setIsBlankReported(problem === 'blank');
    if (!problem) onShow(cleanMultilineText(draft.value));
  }

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Eraser}
            label={translate('cards.writing.clear')}
            onPress={draft.discardDraft}
          />
          <Button icon={Maximize} label={translate('cards.writing.show')} onPress={showText} />
        </ButtonRow>
      }
    >
      <DraftNotice draft={draft} />
      <TextField
        autoFocus
        keepsLines
        textVariant="display"
        label={translate('cards.writing.label')}
        hint={translate('cards.writing.hint')}
        error={
          isProblemShown ? translate(`common.textProblem.${problem}`, { maxLength }) : undefined
        }
        value={draft.value}
        onChangeText={(text) => {
          setIsBlankReported(false);
          draft.setValue(text);
        }}
      />
    </Screen>
  );
}
