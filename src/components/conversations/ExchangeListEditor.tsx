import type { ReactElement } from 'react';

import { LINE_MAX_COUNT } from '../../constants/conversationLimits';
import { translate } from '../../i18n/translate';
import type { Exchange } from '../../schemas/conversation';
import { ListEditor } from '../forms/ListEditor';
import { ExchangeForm } from './ExchangeForm';

const SUGGESTION_NAMES = ['why', 'refusal'] as const;

interface ExchangeListEditorProps {
  draftId: string;
  exchanges: readonly Exchange[];
  onChange(exchanges: Exchange[]): Promise<void>;
}

export function ExchangeListEditor({
  draftId,
  exchanges,
  onChange,
}: ExchangeListEditorProps): ReactElement {
  return (
    <ListEditor
      isReorderable
      label={translate('conversations.parts.exchanges')}
      draftId={draftId}
      items={exchanges}
      onChange={onChange}
      maxCount={LINE_MAX_COUNT}
      suggestions={SUGGESTION_NAMES.map((name) => ({
        prompt: translate(`conversations.suggestions.exchanges.${name}.prompt`),
        reply: translate(`conversations.suggestions.exchanges.${name}.reply`),
      }))}
      getText={({ prompt }) => prompt}
      getDetail={({ reply }) => reply}
      renderForm={(formProps) => <ExchangeForm {...formProps} />}
    />
  );
}
