import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';
import type { Tone } from '../ui/tones';

const ROUTE_ICONS = {
  About: ShieldCheck,
  AboutMe: UserRound,
  Cards: IdCard,
  ChangePhone: Smartphone,
  Comfort: SlidersHorizontal,
  DeleteAll: Trash2,
  Export: FileUp,
  Restore: FileDown,
  SafetyPlanEditor: ListChecks,
};

interface LinkRowProps {
  routeName: keyof typeof ROUTE_ICONS;
  tone?: Tone;
  /** Replaces the row's fixed subtitle. */
  subtitle?: string;
}

/** Renders a row of the settings screen that opens `routeName`. */
export function LinkRow({ routeName, tone, subtitle }: LinkRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      variant="grouped"
      icon={ROUTE_ICONS[routeName]}
      tone={tone}
      title={translate(`settings.links.${routeName}.title`)}
      subtitle={subtitle ?? translate(`settings.links.${routeName}.subtitle`)}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
