// Lets a test move the time that a server sees. Import it before the server, or preload it into a server's process.
const SystemDate = Date;
let aheadMs = Number(process.env.TEST_CLOCK_AHEAD_MS ?? 0);

globalThis.Date = class extends SystemDate {
  static now = () => SystemDate.now() + aheadMs;
  static [Symbol.hasInstance] = (value) => value instanceof SystemDate;

  constructor(...given) {
    super(...(given.length > 0 ? given : [Date.now()]));
  }
};

export const advanceClock = (ms) => (aheadMs += ms);

if (process.env.TEST_CLOCK_AHEAD_MS !== undefined && process.send) {
  process.on('message', ({ advanceMs }) => process.send({ aheadMs: advanceClock(advanceMs) }));
  // A server must not outlive the test that started it.
  process.on('disconnect', () => process.exit(1));
}
