import { DAY_MS } from '@cyclist-safety/shared/constants/time';
import { useLessons } from '../../data/hooks/useLessons.js';

/** Stores the lessons before the Learn tab is first opened, which may be somewhere with no signal. */
export function LessonKeeper() {
  useLessons({ staleTime: DAY_MS });
  return null;
}
