import { about } from './about';
import { aboutMe } from './aboutMe';
import { breathing } from './breathing';
import { cards } from './cards';
import { common } from './common';
import { companion } from './companion';
import { companionEditor } from './companionEditor';
import { conversations } from './conversations';
import { contact } from './contact';
import { crisis } from './crisis';
import { diary } from './diary';
import { favoritePerson } from './favoritePerson';
import { firstRun } from './firstRun';
import { forms } from './forms';
import { friends } from './friends';
import { home } from './home';
import { lock } from './lock';
import { mission } from './mission';
import { phrases } from './phrases';
import { practice } from './practice';
import { reminder } from './reminder';
import { report } from './report';
import { safetyPlan } from './safetyPlan';
import { screeners } from './screeners';
import { search } from './search';
import { selfCheck } from './selfCheck';
import { settings } from './settings';
import { sos } from './sos';
import { speech } from './speech';
import { userData } from './userData';

export const ptBR = {
  about,
  aboutMe,
  breathing,
  cards,
  common,
  companion,
  companionEditor,
  conversations,
  contact,
  crisis,
  diary,
  favoritePerson,
  firstRun,
  forms,
  friends,
  home,
  lock,
  mission,
  phrases,
  practice,
  reminder,
  report,
  safetyPlan,
  screeners,
  search,
  selfCheck,
  settings,
  sos,
  speech,
  userData,
};
