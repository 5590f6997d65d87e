import { HazardQueue } from './HazardQueue.js';
import { EventQueue } from './EventQueue.js';
import { LessonList } from './LessonList.js';
import { ReportQueue } from './ReportQueue.js';

/**
 * The parts of the Admin screen, which opens on the first. Each is the body of a
 * `<Screen scroll={false}>`, and is named by the text `admin.section.<name>`.
 */
export const ADMIN_SECTIONS = {
  hazards: HazardQueue,
  events: EventQueue,
  reports: ReportQueue,
  lessons: LessonList,
};
