import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Ear from 'lucide-react-native/icons/ear';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Signpost from 'lucide-react-native/icons/signpost';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type { ThemeId } from '../../schemas/content';

export const THEME_ICONS: Record<ThemeId, LucideIcon> = {
  street: Signpost,
  friends: Users,
  work: BriefcaseBusiness,
  college: GraduationCap,
  family: House,
  phone: Smartphone,
  health: Stethoscope,
  money: Wallet,
  noise: Ear,
  setbacks: Umbrella,
  dating: Heart,
};
