import { HazardReviewScreen } from '../../screens/Admin/HazardReviewScreen.js';
import { MyReportsScreen } from '../../screens/Map/MyReportsScreen.js';
import { ReportHazardScreen } from '../../screens/Map/ReportHazardScreen.js';

export const hazardsScreens = {
  ReportHazard: {
    path: 'hazards/new',
    getComponent: () => ReportHazardScreen,
    options: { animation: 'slide_from_bottom' },
  },
  MyReports: { path: 'hazards/mine', getComponent: () => MyReportsScreen },
  HazardReview: { path: 'admin/hazards/:id', getComponent: () => HazardReviewScreen },
};
