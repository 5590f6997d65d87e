/** Returns a function that runs each async step after those given to it earlier, even if they failed. */
export function createTurns() {
  let last = Promise.resolve();
  return (step) => {
    const result = last.then(step);
    last = result.catch(() => {});
    return result;
  };
}
