import { nativeCallsEnded } from './hardware';

const machineNow = Date.now;

/** Moves the server's clock and the phones' together. Either can also be set wrong. */
export function controlTime(server) {
  let ahead = 0;
  let phoneError = 0;
  let serverError = 0;
  Date.now = () => machineNow() + ahead + phoneError;

  const time = {
    now: () => machineNow() + ahead,
    async pass(ms) {
      // On a phone they take moments, so minutes must not go by in the middle of one.
      await nativeCallsEnded();
      await server.shiftClock(ahead + ms + serverError);
      ahead += ms;
    },
    skipTo: (instant) => time.pass(instant - time.now()),
    setPhoneClockOutBy: (ms) => void (phoneError = ms),
    setServerClockOutBy: (ms) => server.shiftClock(ahead + (serverError = ms)),
    release: () => void (Date.now = machineNow),
  };
  return time;
}
