const CALLS_PER_TURN = 2;

/**
 * Gives `giveWay()`, which lets only a few ordinary calls begin in each turn of the event loop. Node accepts one
 * connection a turn and an SOS needs a turn for each statement, so on a saturated server long turns stall it.
 */
export function createRightOfWay() {
  const waiting = [];

  function letThrough() {
    waiting.splice(0, CALLS_PER_TURN).forEach((proceed) => proceed());
    if (waiting.length > 0) setImmediate(letThrough);
  }

  return () =>
    new Promise((proceed) => {
      if (waiting.push(proceed) === 1) setImmediate(letThrough);
    });
}
