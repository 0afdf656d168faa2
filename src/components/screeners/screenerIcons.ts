import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import type { ScreenerType } from '../../schemas/screener';

export const SCREENER_ICONS: Record<ScreenerType, LucideIcon> = { PHQ9: Cloud, GAD7: HeartPulse };
