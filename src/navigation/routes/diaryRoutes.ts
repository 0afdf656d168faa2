import { ReportScreen } from '../../screens/report/ReportScreen';
import { defineRoute } from '../defineRoute';

export const diaryRoutes = {
  Report: defineRoute(() => ReportScreen),
};
