import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useReviewStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { TextLink } from '../ui/TextLink';

/** Adds a situation to the review list, or removes it. Render it inside an `ActionRow`. */
export function ReviewToggle({ situationId }: { situationId: string }): ReactElement {
  const { accessibility } = useServices();
  const { reviewIds, markForReview, unmarkForReview } = useReviewStore((state) => state);
  const isMarked = reviewIds.has(situationId);
  const toggle = useAction(async () => {
    await (isMarked ? unmarkForReview(situationId) : markForReview([situationId]));
    accessibility.announceMessage(
      translate(isMarked ? 'practice.review.unmarked' : 'practice.review.marked'),
    );
  });

  return (
    <>
      <TextLink
        icon={isMarked ? FlagOff : Flag}
        tone={isMarked ? 'accent' : 'primary'}
        label={translate(isMarked ? 'practice.review.unmark' : 'practice.review.mark')}
        onPress={toggle.runAction}
      />
      {toggle.error && (
        <View className="w-full pb-3">
          <SaveErrorNotice error={toggle.error} />
        </View>
      )}
    </>
  );
}
