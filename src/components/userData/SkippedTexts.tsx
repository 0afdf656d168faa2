import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import type { SectionReview } from '../../repositories/restore';
import { AppText } from '../ui/AppText';
import { FactCard } from '../ui/FactCard';
import { FactRow } from '../ui/FactRow';

const SHOWN_TEXT_COUNT = 10;

/** Quotes the user's texts that stay only in the file, because the phone has another version. */
export function SkippedTexts({ reviews }: { reviews: SectionReview[] }): ReactElement | null {
  const lines = reviews.flatMap(({ label, skippedTexts }) =>
    skippedTexts.map((text) => `${translate(label)}: “${text}”`),
  );
  if (lines.length === 0) return null;
  return (
    <FactCard title={translate('userData.restore.skippedTexts')}>
      {lines.slice(0, SHOWN_TEXT_COUNT).map((line, index) => (
        <FactRow key={index} icon={FileText} tone="accent" text={line} />
      ))}
      {lines.length > SHOWN_TEXT_COUNT && (
        <AppText variant="caption" color="textMuted">
          {translate('userData.restore.moreSkippedTexts', {
            count: lines.length - SHOWN_TEXT_COUNT,
          })}
        </AppText>
      )}
    </FactCard>
  );
}
