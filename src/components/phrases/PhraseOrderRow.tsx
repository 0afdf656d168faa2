import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPhraseSummary } from '../../content/phraseContent';
import { translate } from '../../i18n/translate';
import type { Phrase } from '../../schemas/ownPhrase';
import { ReorderControls } from '../ui/ReorderControls';
import { TextLink } from '../ui/TextLink';
import { PhraseRowText } from './PhraseRow';

interface PhraseOrderRowProps {
  phrase: Phrase;
  index: number;
  itemCount: number;
  onMove(fromIndex: number, toIndex: number): void;
}

export function PhraseOrderRow({ phrase, ...position }: PhraseOrderRowProps): ReactElement {
  const summary = getPhraseSummary(phrase);
  const { index, onMove } = position;
  const label = translate('phrases.order.moveFirst');
  return (
    <View className="px-4 pt-2.5">
      <PhraseRowText {...summary} />
      <View className="-mr-3 flex-row flex-wrap items-center justify-end">
        {index > 0 && (
          <TextLink
            icon={ArrowUpToLine}
            label={label}
            accessibleName={`${label}: ${summary.title}`}
            onPress={() => onMove(index, 0)}
            className="mr-auto"
          />
        )}
        <ReorderControls {...position} name={summary.title} />
      </View>
    </View>
  );
}
