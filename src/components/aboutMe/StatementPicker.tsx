import type { ReactElement } from 'react';

import {
  type AboutMeTopic,
  STATEMENT_MAX_COUNTS,
  STATEMENT_MAX_LENGTH,
} from '../../constants/consultationLimits';
import { useAboutMeStore } from '../../hooks/useStores';
import { listSuggestedStatements } from '../../i18n/formatAboutMe';
import { translate } from '../../i18n/translate';
import { TextListEditor } from '../forms/TextListEditor';
import { StoredCheckboxRow } from '../storage/StoredCheckboxRow';
import { RowGroup } from '../ui/RowGroup';

/** The suggested statements of `topic` and the user's own, which share one limit. */
export function StatementPicker({ topic }: { topic: AboutMeTopic }): ReactElement {
  const { aboutMe, updateAboutMe } = useAboutMeStore((state) => state);
  const suggestions = listSuggestedStatements(topic);
  const statements = aboutMe[topic];
  const ownStatements = statements.filter((text) => !suggestions.includes(text));
  const maxCount = STATEMENT_MAX_COUNTS[topic];
  const fullMessage = translate('aboutMe.topic.full', { maxCount });

  function saveSuggestion(suggestion: string, isChecked: boolean): Promise<void> {
    return updateAboutMe((stored) => {
      const others = stored[topic].filter((text) => text !== suggestion);
      return { [topic]: isChecked ? [...others, suggestion] : others };
    });
  }

  function saveOwnStatements(texts: string[]): Promise<void> {
    return updateAboutMe((stored) => {
      const checked = stored[topic].filter((text) => suggestions.includes(text));
      return { [topic]: [...new Set([...checked, ...texts])] };
    });
  }

  return (
    <>
      <RowGroup>
        {suggestions.map((suggestion) => (
          <StoredCheckboxRow
            key={suggestion}
            title={suggestion}
            isChecked={statements.includes(suggestion)}
            limitMessage={statements.length >= maxCount ? fullMessage : undefined}
            onSave={(isChecked) => saveSuggestion(suggestion, isChecked)}
          />
        ))}
      </RowGroup>
      <TextListEditor
        label={translate(`aboutMe.topics.${topic}.title`)}
        draftId={`aboutMe:${topic}`}
        items={ownStatements}
        onChange={saveOwnStatements}
        maxCount={maxCount - (statements.length - ownStatements.length)}
        fullMessage={fullMessage}
        maxLength={STATEMENT_MAX_LENGTH}
        crisisPolicy="save"
      />
    </>
  );
}
