import { MINUTE } from '../time/durations.js';

const LATE_AFTER_MS = 15 * MINUTE;

const WORDING = { arrive: 'arrived at', depart: 'left' };

function isWanted({ type, spot }, notify) {
  return type === 'arrive' ? spot.notifyArrive && notify.arrivals : spot.notifyDepart && notify.departures;
}

/** Which of one upload's confirmed events a reader is told of. A backlog gives one late alert for each spot. */
export function chooseAlerts(confirmations, notify, now) {
  const wanted = confirmations
    .filter((event) => isWanted(event, notify))
    .map((event) => ({ ...event, late: now - event.confirmedAt > LATE_AFTER_MS }));
  const newestLate = new Map(wanted.filter(({ late }) => late).map((alert) => [alert.spot.id, alert]));
  return wanted.filter((alert) => !alert.late || newestLate.get(alert.spot.id) === alert);
}

const clocks = new Map();

/** "17:05". A formatter is slow to make, so each zone's is kept. */
export function clockIn(timeZone, at) {
  const key = timeZone.toLowerCase();
  if (!clocks.has(key)) clocks.set(key, new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' }));
  return clocks.get(key).format(at);
}

export function wordAlert({ type, spot, at, late }, nickname, timeZone) {
  return {
    title: late ? `${spot.name} (delayed)` : spot.name,
    body: `${nickname} ${WORDING[type]} ${spot.name} ${clockIn(timeZone, at)}`,
  };
}
