import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { getNoteExcerpt } from '../../domain/diary/noteSearch';
import { translate } from '../../i18n/translate';
import type { SectionReview } from '../../repositories/restore';
import { AppText } from '../ui/AppText';
import { FactCard } from '../ui/FactCard';
import { FactRow } from '../ui/FactRow';
import { getListableText } from '../../i18n/formatListedText';

const SHOWN_TEXT_COUNT = 10;

function quoteText(text: string): string {
  return getListableText(text)
    ? `“${getNoteExcerpt(text, '')}”`
    : translate('userData.restore.concealedText');
}

interface QuotedTextsProps {
  reviews: SectionReview[];
  kind: 'skippedTexts' | 'replacedTexts';
}

/** Quotes the user's texts that a restore does not keep: those of the file, or those of the phone. */
export function QuotedTexts({ reviews, kind }: QuotedTextsProps): ReactElement | null {
  const texts = reviews.flatMap((review) =>
    review[kind].map((text) => ({ label: review.label, text })),
  );
  if (texts.length === 0) return null;
  return (
    <FactCard title={translate(`userData.restore.${kind}`)}>
      {texts.slice(0, SHOWN_TEXT_COUNT).map(({ label, text }, index) => (
        <FactRow
          key={index}
          icon={FileText}
          tone="accent"
          text={`${translate(label)}: ${quoteText(text)}`}
        />
      ))}
      {texts.length > SHOWN_TEXT_COUNT && (
        <AppText variant="caption" color="textMuted">
          {translate('userData.restore.moreTexts', {
            count: texts.length - SHOWN_TEXT_COUNT,
          })}
        </AppText>
      )}
    </FactCard>
  );
}
