import { HAZARD_LOOKS } from '@cyclist-safety/shared/map/hazardOverlays';
import { PinIcon } from './PinMarks.js';

/** A hazard type's pin, for lists and legends. */
export const HazardIcon = ({ type, size = 32 }) => (
  <PinIcon pin={HAZARD_LOOKS[type]} size={size} boxPx={34} />
);
