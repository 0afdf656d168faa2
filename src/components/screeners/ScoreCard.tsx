import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findFlagReason } from '../../domain/screeners/screeners';
import { translate } from '../../i18n/translate';
import { getScreenerContent } from '../../content/screenerContent';
import type { Screener } from '../../schemas/screener';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { joinLabels } from '../ui/joinLabels';
import { BandScale } from './BandScale';
import { describeScreener } from './describeScreener';
import { Disclosure } from './Disclosure';

export function ScoreCard({ screener }: { screener: Screener }): ReactElement {
  const { caption, total, band } = describeScreener(screener);
  const flagReason = findFlagReason(screener);
  const { items, options } = getScreenerContent(screener.type);
  return (
    <Card variant="flush">
      <View className="gap-1.5 p-4">
        <AppText variant="label" color="textMuted">
          {caption}
        </AppText>
        <AppText role="heading" variant="title">
          {total}
        </AppText>
        {/* The band and its flag are one element, so that a screen reader always reads both. */}
        <View accessible className="gap-1">
          <AppText variant="heading" hasLongWords>
            {band}
          </AppText>
          {flagReason && (
            <AppText variant="label" color="crisis">
              {translate(`screeners.result.flag.${flagReason}`)}
            </AppText>
          )}
        </View>
        <BandScale screener={screener} />
        <AppText variant="caption">{translate('screeners.result.screening')}</AppText>
      </View>
      <Disclosure label={translate('screeners.result.showAnswers')}>
        {screener.answers.map((answer, itemIndex) => (
          <View key={itemIndex} accessible>
            <AppText variant="caption" color="textMuted">
              {joinLabels(String(itemIndex + 1), items[itemIndex])}
            </AppText>
            <AppText variant="label">{options[answer]?.label}</AppText>
          </View>
        ))}
      </Disclosure>
    </Card>
  );
}
