import Bell from 'lucide-react-native/icons/bell';
import FileCheck from 'lucide-react-native/icons/file-check';
import { type ReactElement, useState } from 'react';

import { getLocalDate } from '../../domain/common/dates';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useSessionStore, useUserDataStore } from '../../hooks/useStores';
import { formatLongDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import {
  resolveSelection,
  type SectionReview,
  type SectionSelection,
} from '../../repositories/restore';
import { StorageError } from '../../repositories/storageError';
import type { RestoreOutcome, RestorePreview } from '../../stores/userDataStore';
import { Screen } from '../layout/Screen';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { Button } from '../ui/Button';
import { CheckboxRow } from '../ui/CheckboxRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeading } from '../ui/SectionHeading';
import { DataIntro } from './DataIntro';
import { formatSectionReview, hasChanges } from './formatRestore';
import { QuotedTexts } from './QuotedTexts';
import { SectionSummary } from './SectionSummary';
import { SourceChoice } from './SourceChoice';
import { TransferProgress } from './TransferProgress';

interface RestoreReviewProps {
  preview: RestorePreview;
  isFirstRun: boolean;
  onCancel(): void;
  onRestored(outcome: RestoreOutcome): void;
}

function RestoreErrorNotice({ error }: { error: Error | null }): ReactElement {
  if (!(error instanceof StorageError) || error.code !== 'write_failed') {
    return <SaveErrorNotice error={error} />;
  }
  return <Notice tone="crisis" message={translate('userData.restore.failed')} />;
}

/** Shows what restoring a valid file changes, lets the user choose, then restores it on request. */
export function RestoreReview({
  preview,
  isFirstRun,
  onCancel,
  onRestored,
}: RestoreReviewProps): ReactElement {
  const { reviews, exportedAt, isComplete, fileReminder } = preview;
  const [selections, setSelections] = useState<Partial<Record<string, SectionSelection>>>({});
  const restoreData = useUserDataStore((state) => state.restoreData);
  const reloadSession = useSessionStore((state) => state.reloadSession);
  const restore = useAction(async () =>
    onRestored(await restoreData(preview, { isFirstRun, selections }).finally(reloadSession)),
  );
  useBackInterceptor(true, () => !restore.isPending && onCancel());
  const heading = translate('userData.restore.found');
  useAnnouncement(heading);

  const choiceReviews = reviews.filter(({ choice }) => choice);
  const changedReviews = reviews.filter(hasChanges);
  const unchangedReviews = reviews.filter(
    (review) => !review.choice && !review.exceededLimit && !hasChanges(review),
  );
  const getSelection = (review: SectionReview): SectionSelection =>
    resolveSelection(review, selections[review.name]);

  function selectSection({ name }: SectionReview, selection: SectionSelection): void {
    if (!restore.isPending) setSelections((current) => ({ ...current, [name]: selection }));
  }

  return (
    <Screen
      footer={
        <>
          <RestoreErrorNotice error={restore.error} />
          {restore.isPending && <TransferProgress label={translate('userData.restore.pending')} />}
          <Button
            label={translate(`userData.restore.${restore.isPending ? 'pending' : 'start'}`)}
            isDisabled={restore.isPending}
            onPress={restore.runAction}
          />
        </>
      }
    >
      <DataIntro
        icon={FileCheck}
        heading={heading}
        body={translate('userData.restore.exportedAt', {
          date: formatLongDate(getLocalDate(new Date(exportedAt))),
        })}
      />
      {!isComplete && <Notice message={translate('userData.restore.incomplete')} />}
      {fileReminder === 'blocked' && (
        <Notice isStatic icon={Bell} message={translate('userData.restore.reminderBlocked')} />
      )}
      {reviews
        .filter(({ exceededLimit }) => exceededLimit)
        .map((review) => (
          <Notice
            key={review.name}
            isStatic
            message={`${translate(review.label)}: ${formatSectionReview(review).join(' ')}`}
          />
        ))}
      {unchangedReviews.length === reviews.length && (
        <Notice isStatic tone="primary" message={translate('userData.restore.nothingNew')} />
      )}

      {choiceReviews.length > 0 && <SectionHeading title={translate('userData.restore.choices')} />}
      {choiceReviews.map((review) => (
        <SourceChoice
          key={review.name}
          review={review}
          selection={getSelection(review)}
          onChange={(selection) => selectSection(review, selection)}
        />
      ))}

      {changedReviews.length > 0 && (
        <>
          <SectionHeading
            title={translate('userData.restore.changes')}
            subtitle={translate(`userData.restore.${isFirstRun ? 'firstRunHint' : 'changesHint'}`)}
          />
          <RowGroup>
            {changedReviews.map((review) => (
              <CheckboxRow
                key={review.name}
                title={translate(review.label)}
                subtitle={review.fileText || formatSectionReview(review).join('\n')}
                isChecked={getSelection(review) !== 'omitted'}
                onChange={(isChecked) => selectSection(review, isChecked ? 'phone' : 'omitted')}
              />
            ))}
          </RowGroup>
        </>
      )}

      <QuotedTexts
        kind="replacedTexts"
        reviews={reviews.filter((review) => getSelection(review) !== 'omitted')}
      />
      <QuotedTexts kind="skippedTexts" reviews={reviews} />

      {unchangedReviews.length > 0 && (
        <>
          <SectionHeading title={translate('userData.restore.unchanged')} />
          <RowGroup>
            {unchangedReviews.map((review) => (
              <SectionSummary
                key={review.name}
                title={translate(review.label)}
                lines={formatSectionReview(review)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <Button
        variant="plain"
        label={translate('userData.restore.pickAnother')}
        isDisabled={restore.isPending}
        onPress={onCancel}
      />
    </Screen>
  );
}
