const machineNow = Date.now;

/** Moves the server's clock and the phones' together. The phones' can also be set wrong. */
export function controlTime(server) {
  let ahead = 0;
  let phoneError = 0;
  Date.now = () => machineNow() + ahead + phoneError;

  const time = {
    now: () => machineNow() + ahead,
    async pass(ms) {
      await server.shiftClock(ahead + ms);
      ahead += ms;
    },
    skipTo: (instant) => time.pass(instant - time.now()),
    setPhoneClockOutBy: (ms) => void (phoneError = ms),
    release: () => void (Date.now = machineNow),
  };
  return time;
}
