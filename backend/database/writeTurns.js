import pLimit from 'p-limit';

/** SQLite has one writer at a time. Queueing for it here keeps the main thread from blocking on another thread. */
export function createWriteTurns() {
  const inTurn = pLimit(1);
  let joinable;

  function openLoan() {
    const loan = { calls: 0 };
    loan.begun = new Promise((begin) => {
      inTurn(() => new Promise((end) => begin((loan.end = end))));
    });
    return loan;
  }

  return {
    take(work) {
      joinable = undefined;
      return inTurn(work);
    },

    /** For calls to a thread that keeps its own writes in order. They share one turn until another writer wants it. */
    async lend(call) {
      const loan = (joinable ??= openLoan());
      loan.calls += 1;
      try {
        await loan.begun;
        return await call();
      } finally {
        if (--loan.calls === 0) {
          if (joinable === loan) joinable = undefined;
          loan.end();
        }
      }
    },
  };
}
