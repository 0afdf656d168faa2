import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { AboutMeCardText } from '../../components/aboutMe/AboutMeCardText';
import { useAboutMe } from '../../components/aboutMe/useAboutMe';
import { CardDisplay } from '../../components/cards/display/CardDisplay';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { TextLink } from '../../components/ui/TextLink';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { describeAboutMe, getAboutMeContent } from '../../i18n/formatAboutMe';
import { translate } from '../../i18n/translate';

/** Shows Sobre mim to another person. It is read-only, and links to the editor. */
export function AboutMeCardScreen(): ReactElement {
  const navigation = useNavigation();
  const { aboutMe, loadStatus } = useAboutMe();
  const content = getAboutMeContent(aboutMe);
  useKeepAwake();

  function openEditor(): void {
    navigation.navigate('AboutMe', { isDark: true }, { pop: true });
  }

  if (loadStatus !== 'ready' || !content) {
    return (
      <Screen>
        <LoadGate status={loadStatus}>
          <ReadProblemNotice />
          <EmptyState
            icon={UserRound}
            title={translate('aboutMe.card.emptyTitle')}
            body={translate('aboutMe.card.emptyBody')}
          >
            <Button label={translate('aboutMe.card.fill')} onPress={openEditor} />
          </EmptyState>
        </LoadGate>
      </Screen>
    );
  }
  return (
    <CardDisplay
      draftId="aboutMe"
      text={translate('aboutMe.title')}
      spokenText={describeAboutMe(aboutMe)}
      content={<AboutMeCardText {...content} />}
      links={<TextLink icon={Pencil} label={translate('aboutMe.card.edit')} onPress={openEditor} />}
    />
  );
}
