import { RecordScreen } from '../../screens/RecordScreen.js';
import { RideSummaryScreen } from '../../screens/RideSummaryScreen.js';

export const recordingScreens = {
  Record: { path: 'record', getComponent: () => RecordScreen, options: { animation: 'slide_from_bottom' } },
  RideSummary: { path: 'record/summary', getComponent: () => RideSummaryScreen },
};
