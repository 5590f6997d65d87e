import { simplifyLine } from '../calc/simplify.js';

const UNSEEN_M = 1.5;

/** A line to hand to Yandex, without the points that no zoom would show. */
export const thinLine = (points) => simplifyLine(points, UNSEEN_M);
