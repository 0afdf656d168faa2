import { MissionScreen } from '../../screens/mission/MissionScreen';
import { defineRoute } from '../defineRoute';

export const missionRoutes = {
  Mission: defineRoute(() => MissionScreen),
};
