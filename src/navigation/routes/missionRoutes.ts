import { translate } from '../../i18n/translate';
import { CustomMissionScreen } from '../../screens/mission/CustomMissionScreen';
import { MissionScreen } from '../../screens/mission/MissionScreen';
import { defineRoute } from '../defineRoute';

export const missionRoutes = {
  Mission: defineRoute(
    () => MissionScreen,
    () => ({ title: translate('mission.title') }),
  ),
  CustomMission: defineRoute(
    () => CustomMissionScreen,
    () => ({ title: translate('mission.custom.title') }),
  ),
};
