import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Maximize from 'lucide-react-native/icons/maximize';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { TOPIC_ICONS } from '../../components/aboutMe/topicIcons';
import { useAboutMe } from '../../components/aboutMe/useAboutMe';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { StoredSwitchRow } from '../../components/storage/StoredSwitchRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { ABOUT_ME_TOPICS } from '../../constants/consultationLimits';
import { getAboutMeContent } from '../../i18n/formatAboutMe';
import { translate } from '../../i18n/translate';
import type { AboutMeParams } from './aboutMeParams';

/** Lists the parts of Sobre mim, and opens its card and its PDF. */
export function AboutMeScreen({
  route: { params },
}: StaticScreenProps<AboutMeParams>): ReactElement {
  const navigation = useNavigation();
  const { aboutMe, updateAboutMe, loadStatus } = useAboutMe();
  const content = loadStatus === 'ready' ? getAboutMeContent(aboutMe) : null;
  const filledFields = content?.fields.map(({ label }) => label).join(', ');

  return (
    <Screen
      footer={
        content && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={FileText}
              label={translate('aboutMe.pdf.open')}
              onPress={() => navigation.navigate('AboutMePreview', params)}
            />
            <Button
              icon={Maximize}
              label={translate('aboutMe.card.show')}
              accessibleName={translate('aboutMe.card.showName')}
              onPress={() => navigation.navigate('AboutMeCard', undefined, { pop: true })}
            />
          </ButtonRow>
        )
      }
    >
      <AppText color="textMuted">{translate('aboutMe.introduction')}</AppText>
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        <RowGroup>
          <ListRow
            variant="grouped"
            icon={UserRound}
            tone="accent"
            title={translate('aboutMe.details.title')}
            subtitle={
              filledFields
                ? translate('aboutMe.details.filled', { fields: filledFields.toLowerCase() })
                : translate('aboutMe.details.row')
            }
            onPress={() => navigation.navigate('AboutMeDetails', params)}
          />
          <StoredSwitchRow
            title={translate('aboutMe.autism.title')}
            subtitle={translate(
              aboutMe.mentionsAutism ? 'aboutMe.autism.included' : 'aboutMe.autism.excluded',
            )}
            isOn={aboutMe.mentionsAutism}
            onSave={(mentionsAutism) => updateAboutMe(() => ({ mentionsAutism }))}
          />
        </RowGroup>
        <RowGroup>
          {ABOUT_ME_TOPICS.map((topic) => (
            <ListRow
              key={topic}
              variant="grouped"
              icon={TOPIC_ICONS[topic]}
              title={translate(`aboutMe.topics.${topic}.title`)}
              subtitle={translate('aboutMe.statementCount', { count: aboutMe[topic].length })}
              onPress={() => navigation.navigate('AboutMeTopic', { ...params, topic })}
            />
          ))}
        </RowGroup>
      </LoadGate>
    </Screen>
  );
}
