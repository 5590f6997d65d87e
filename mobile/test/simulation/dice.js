import { seededRandom } from '../../../packages/shared/test/generatedRides.js';

/** Every choice of one schedule, the same for the same seed. */
export function createDice(seed) {
  const random = seededRandom(seed);
  const between = (least, most) => least + Math.floor(random() * (most - least + 1));
  return {
    between,
    chance: (share) => random() < share,
    pick: (options) => options[between(0, options.length - 1)],
  };
}
