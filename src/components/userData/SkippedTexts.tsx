import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { getNoteExcerpt } from '../../domain/diary/noteSearch';
import { getListableText } from '../../i18n/formatDiary';
import { translate } from '../../i18n/translate';
import type { SectionReview } from '../../repositories/restore';
import { AppText } from '../ui/AppText';
import { FactCard } from '../ui/FactCard';
import { FactRow } from '../ui/FactRow';

const SHOWN_TEXT_COUNT = 10;

function quoteText(text: string): string {
  return getListableText(text)
    ? `“${getNoteExcerpt(text, '')}”`
    : translate('userData.restore.concealedText');
}

/** Lists the user's texts that were not restored, because the stored version takes precedence. */
export function SkippedTexts({ reviews }: { reviews: SectionReview[] }): ReactElement | null {
  const texts = reviews.flatMap(({ label, skippedTexts }) =>
    skippedTexts.map((text) => ({ label, text })),
  );
  if (texts.length === 0) return null;
  return (
    <FactCard title={translate('userData.restore.skippedTexts')}>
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
          {translate('userData.restore.moreSkippedTexts', {
            count: texts.length - SHOWN_TEXT_COUNT,
          })}
        </AppText>
      )}
    </FactCard>
  );
}
