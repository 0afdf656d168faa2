import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import type { SectionReview, SectionSelection } from '../../repositories/restore';
import { AppText } from '../ui/AppText';
import { ChoiceList } from '../ui/ChoiceList';

interface SourceChoiceProps {
  review: SectionReview;
  selection: SectionSelection;
  onChange(selection: SectionSelection): void;
}

/** Lets the user keep the phone's version of a single value or take the file's. */
export function SourceChoice({ review, selection, onChange }: SourceChoiceProps): ReactElement {
  const title = translate(review.label);
  return (
    <View className="gap-2">
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <ChoiceList<SectionSelection>
        label={title}
        value={selection}
        onChange={onChange}
        choices={[
          {
            value: 'phone',
            label: translate('userData.restore.keepPhone'),
            description: review.choice?.phoneText,
          },
          {
            value: 'file',
            label: translate('userData.restore.useFile'),
            description: review.fileText ?? undefined,
          },
        ]}
      />
    </View>
  );
}
