/** Gives `inTurn(work)`, which runs `count` pieces of work at a time and starts the next when any one ends. */
export function atMost(count) {
  const waiting = [];
  let admitted = 0;
  return async (work) => {
    if (admitted++ >= count) await new Promise((resolve) => waiting.push(resolve));
    try {
      return await work();
    } finally {
      admitted--;
      waiting.shift()?.();
    }
  };
}
