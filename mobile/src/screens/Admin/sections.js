import { HazardQueue } from './HazardQueue.js';
import { EventQueue } from './EventQueue.js';
import { LessonList } from './LessonList.js';
import { ReportQueue } from './ReportQueue.js';

/**
 * The parts of the Admin screen, in the order reports, hazards, events, lessons. Each is the body of a
 * `<Screen scroll={false}>`, and is named by the text `admin.section.<name>`.
 */
export const ADMIN_SECTIONS = {
  reports: ReportQueue,
  hazards: HazardQueue,
  events: EventQueue,
  lessons: LessonList,
};
