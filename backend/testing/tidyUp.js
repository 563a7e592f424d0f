const stepsOf = new WeakMap();

/** Like `t.after`, but the last step given runs first: a server must stop before its folder is taken away. */
export function tidyUp(t, step) {
  if (!stepsOf.has(t)) stepsOf.set(t, []);
  stepsOf.get(t).push(step);
  t.after(() => stepsOf.get(t).pop()());
}
