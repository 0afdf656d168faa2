import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatementPicker } from '../../components/aboutMe/StatementPicker';
import { useAboutMe } from '../../components/aboutMe/useAboutMe';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import {
  ABOUT_ME_TOPICS,
  type AboutMeTopic,
  STATEMENT_MAX_COUNTS,
} from '../../constants/consultationLimits';
import { useRouteActions } from '../../hooks/useRouteActions';
import { translate } from '../../i18n/translate';
import type { AboutMeParams } from './aboutMeParams';

export function AboutMeTopicScreen({
  route: { params },
}: StaticScreenProps<NonNullable<AboutMeParams> & { topic: AboutMeTopic }>): ReactElement {
  const { closeScreen, replaceScreen } = useRouteActions();
  const { loadStatus } = useAboutMe();
  const { topic } = params;
  const number = ABOUT_ME_TOPICS.indexOf(topic) + 1;
  const nextTopic = ABOUT_ME_TOPICS[number];

  return (
    <Screen
      footer={
        <Button
          label={translate(nextTopic ? 'aboutMe.topic.next' : 'aboutMe.topic.finish')}
          onPress={() =>
            nextTopic
              ? replaceScreen('AboutMeTopic', { ...params, topic: nextTopic })
              : closeScreen()
          }
        />
      }
    >
      <View className="gap-1">
        <AppText variant="label" color="textMuted">
          {translate('aboutMe.topic.position', { number, total: ABOUT_ME_TOPICS.length })}
        </AppText>
        <AppText hasLongWords role="heading" variant="title">
          {translate(`aboutMe.topics.${topic}.title`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {translate('aboutMe.topic.hint', { maxCount: STATEMENT_MAX_COUNTS[topic] })}
        </AppText>
      </View>
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        <StatementPicker topic={topic} />
      </LoadGate>
    </Screen>
  );
}
