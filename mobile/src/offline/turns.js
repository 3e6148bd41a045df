/** `inTurn(name, job)` runs the jobs of one name one after another. */
export function createTurns() {
  const last = new Map();
  return function inTurn(name, job) {
    const turn = (last.get(name) ?? Promise.resolve()).then(job, job);
    last.set(name, turn);
    return turn;
  };
}
