import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isSensitive } from '../../domain/practice/practice';
import { translate } from '../../i18n/translate';
import type { Situation } from '../../schemas/content';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { TextLink } from '../ui/TextLink';

interface PhraseSourceCardProps {
  situation: Situation;
  optionIndex: number;
  responseText?: string;
}

/**
 * Shows the scene and the response from which a phrase was saved, unless the scene is sensitive.
 */
export function PhraseSourceCard({
  situation,
  optionIndex,
  responseText,
}: PhraseSourceCardProps): ReactElement {
  const navigation = useNavigation();
  const isHidden = isSensitive(situation);
  return (
    <Card className="gap-1">
      <AppText role="heading" variant="label" color="textMuted">
        {translate('phrases.situationHeading')}
      </AppText>
      <AppText hasLongWords variant="emphasis">
        {situation.title}
      </AppText>
      <AppText>{isHidden ? translate('practice.sensitive.hiddenText') : situation.text}</AppText>
      {responseText && !isHidden && (
        <>
          <AppText role="heading" variant="label" color="textMuted" className="mt-2">
            {translate('phrases.responseHeading')}
          </AppText>
          <AppText>{responseText}</AppText>
        </>
      )}
      <View className="-mb-3">
        <TextLink
          icon={ArrowRight}
          label={translate('phrases.openSituation')}
          onPress={() =>
            navigation.navigate('Situation', {
              situationId: situation.id,
              openOptionIndex: optionIndex,
            })
          }
        />
      </View>
    </Card>
  );
}
