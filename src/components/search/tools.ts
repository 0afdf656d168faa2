import type { NavigationProp } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Compass from 'lucide-react-native/icons/compass';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import IdCard from 'lucide-react-native/icons/id-card';
import ImageIcon from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wind from 'lucide-react-native/icons/wind';

import type { search } from '../../i18n/ptBR/search';

export type ToolId = keyof typeof search.tools;
type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

interface Tool {
  icon: LucideIcon;
  openTool(navigation: Navigation): void;
}

function createTabOpener(screen: 'Sos' | 'Diary' | 'Friends'): Tool['openTool'] {
  return ({ navigate }) => navigate('Tabs', { screen }, { pop: true });
}

/** Search can return these screens. Their keywords are in `content/searchLabels.json`. */
export const TOOLS: Record<ToolId, Tool> = {
  crisis: { icon: LifeBuoy, openTool: ({ navigate }) => navigate('Crisis', {}) },
  safetyPlan: { icon: ShieldCheck, openTool: ({ navigate }) => navigate('SafetyPlan') },
  cards: { icon: IdCard, openTool: ({ navigate }) => navigate('Cards') },
  breathing: { icon: Wind, openTool: ({ navigate }) => navigate('Breathing') },
  sos: { icon: Wind, openTool: createTabOpener('Sos') },
  farm: { icon: Volume2, openTool: ({ navigate }) => navigate('Farm') },
  ball: { icon: Hand, openTool: ({ navigate }) => navigate('Ball') },
  cuteAnimals: { icon: ImageIcon, openTool: ({ navigate }) => navigate('CuteAnimals') },
  favoritePerson: { icon: Heart, openTool: ({ navigate }) => navigate('FavoritePerson') },
  screeners: { icon: ClipboardList, openTool: ({ navigate }) => navigate('Screeners') },
  aboutMe: { icon: UserRound, openTool: ({ navigate }) => navigate('AboutMe') },
  agenda: { icon: ListTodo, openTool: ({ navigate }) => navigate('Agenda') },
  report: { icon: FileText, openTool: ({ navigate }) => navigate('Report') },
  diary: { icon: NotebookPen, openTool: createTabOpener('Diary') },
  checkIn: { icon: PencilLine, openTool: ({ navigate }) => navigate('CheckIn', {}) },
  guidedNote: { icon: Repeat, openTool: ({ navigate }) => navigate('GuidedNote') },
  diarySearch: { icon: Search, openTool: ({ navigate }) => navigate('DiarySearch', {}) },
  moodChart: { icon: ChartLine, openTool: ({ navigate }) => navigate('MoodChart') },
  patterns: { icon: ChartNoAxesColumn, openTool: ({ navigate }) => navigate('Patterns') },
  conversations: { icon: MessageSquareText, openTool: ({ navigate }) => navigate('Conversations') },
  phrases: { icon: Bookmark, openTool: ({ navigate }) => navigate('Phrases') },
  reviewList: { icon: Flag, openTool: ({ navigate }) => navigate('ReviewList') },
  visibleThemes: { icon: EyeOff, openTool: ({ navigate }) => navigate('VisibleThemes') },
  selfCheck: { icon: Compass, openTool: ({ navigate }) => navigate('SelfCheck') },
  mission: { icon: Footprints, openTool: ({ navigate }) => navigate('Mission') },
  reminder: { icon: Bell, openTool: ({ navigate }) => navigate('Reminder') },
  friends: { icon: Users, openTool: createTabOpener('Friends') },
  companion: { icon: PawPrint, openTool: ({ navigate }) => navigate('CompanionEditor') },
  comfort: { icon: SlidersHorizontal, openTool: ({ navigate }) => navigate('Comfort') },
  lock: { icon: Lock, openTool: ({ navigate }) => navigate('LockSettings') },
  settings: { icon: Settings, openTool: ({ navigate }) => navigate('Settings') },
  nickname: { icon: UserRound, openTool: ({ navigate }) => navigate('Nickname') },
  export: { icon: Download, openTool: ({ navigate }) => navigate('Export') },
  restore: { icon: Upload, openTool: ({ navigate }) => navigate('Restore') },
  changePhone: { icon: Smartphone, openTool: ({ navigate }) => navigate('ChangePhone') },
  deleteAll: { icon: Trash2, openTool: ({ navigate }) => navigate('DeleteAll') },
  about: { icon: Info, openTool: ({ navigate }) => navigate('About') },
};

export function isToolId(id: string): id is ToolId {
  return id in TOOLS;
}
