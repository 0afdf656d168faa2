import { CustomMissionScreen } from '../../screens/mission/CustomMissionScreen';
import { MissionScreen } from '../../screens/mission/MissionScreen';
import { createHeaderGetter, defineRoute } from '../defineRoute';

export const missionRoutes = {
  Mission: defineRoute(() => MissionScreen, createHeaderGetter('mission.title')),
  CustomMission: defineRoute(() => CustomMissionScreen, createHeaderGetter('mission.custom.title')),
};
