import BookOpen from 'lucide-react-native/icons/book-open';
import Globe from 'lucide-react-native/icons/globe';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import appConfig from '../../../app.json';
import { CompanionCard } from '../../components/companion/CompanionCard';
import { Screen } from '../../components/layout/Screen';
import { AboutSection } from '../../components/settings/AboutSection';
import { AppText } from '../../components/ui/AppText';
import { translate, type TranslationKey } from '../../i18n/translate';
import { getScreenerCredit } from '../../content/screenerContent';

function translateAll(...keys: TranslationKey[]): string[] {
  return keys.map((key) => translate(key));
}

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <CompanionCard scene="about" title={translate('common.appName')} titleVariant="title">
        <AppText>{translate('about.summary')}</AppText>
        <AppText variant="caption" color="textMuted">
          {translate('about.version', { version: appConfig.expo.version })}
        </AppText>
      </CompanionCard>
      <AboutSection
        icon={LifeBuoy}
        tone="crisis"
        title={translate('about.care.title')}
        paragraphs={translateAll('about.care.limits', 'about.care.crisis')}
      />
      <AboutSection
        icon={Smartphone}
        title={translate('about.phone.title')}
        paragraphs={translateAll('about.phone.records', 'about.phone.backup', 'about.phone.access')}
      />
      <AboutSection
        icon={LockKeyhole}
        title={translate('about.lock.title')}
        paragraphs={translateAll('about.lock.pin', 'about.lock.reset', 'about.lock.switcher')}
      />
      <AboutSection
        icon={Users}
        title={translate('about.server.title')}
        paragraphs={translateAll(
          'about.server.purpose',
          'about.server.profile',
          'about.server.guesses',
          'about.server.signals',
        )}
      />
      <AboutSection
        icon={Globe}
        title={translate('about.google.title')}
        paragraphs={translateAll(
          'about.google.identity',
          'about.google.logs',
          'about.google.deletion',
        )}
      />
      <AboutSection
        icon={Pencil}
        tone="accent"
        title={translate('about.texts.title')}
        paragraphs={translateAll('about.texts.authorship', 'about.texts.media')}
      />
      <AboutSection
        icon={BookOpen}
        tone="accent"
        title={translate('about.credits.title')}
        paragraphs={[
          translate('about.credits.screeners', { credit: getScreenerCredit() }),
          ...translateAll('about.credits.font', 'about.credits.icons'),
        ]}
      />
    </Screen>
  );
}
