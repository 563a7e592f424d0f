/** Rejects if `work` has not ended in time. The work itself carries on. */
export function withDeadline(work, ms) {
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('It took too long')), ms);
  });
  return Promise.race([work, deadline]).finally(() => clearTimeout(timer));
}

/** Resolves with whether `work` succeeded in time. */
export const endsWithin = (work, ms) =>
  withDeadline(work, ms).then(
    () => true,
    () => false,
  );
