import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPartCaption, getPartTitle } from '../../i18n/formatSafetyPlan';
import type { PlanPartId } from '../../schemas/safetyPlan';
import { AppText } from '../ui/AppText';

interface PartHeadingProps {
  partId: PlanPartId;
  /** Without it, the heading uses the smaller style of the whole-plan view. */
  description?: string;
}

export function PartHeading({ partId, description }: PartHeadingProps): ReactElement {
  return (
    <View className={description ? 'gap-1.5' : 'mt-3 gap-0.5'}>
      <AppText variant="label" color="textMuted">
        {getPartCaption(partId)}
      </AppText>
      <AppText role="heading" variant={description ? 'title' : 'headline'}>
        {getPartTitle(partId)}
      </AppText>
      {description && <AppText color="textMuted">{description}</AppText>}
    </View>
  );
}
