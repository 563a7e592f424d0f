import { dayOf } from '../../utils/time';

const spotOf = (event) => event.spotId ?? event.spotName;

/** Only the time between the two that the member is known to have been there counts. */
function measureStay(arrival, { at, notBefore, stay }) {
  const ms = Date.parse(notBefore ?? at) - Date.parse(arrival.at);
  return { ms, unheardMs: stay.unheardMs, isAtLeast: Boolean(notBefore ?? arrival.notBefore) };
}

/** A confirmed departure gains `stayed`, if its arrival is in the log and the member shared throughout. */
function withStays(oldestFirst) {
  const openArrivals = new Map();
  return oldestFirst.map((event) => {
    if (!event.confirmedAt) return event;
    const arrival = openArrivals.get(spotOf(event));
    openArrivals.set(spotOf(event), event.type === 'arrive' ? event : undefined);
    return event.stay && arrival ? { ...event, stayed: measureStay(arrival, event) } : event;
  });
}

/** The departure of a ride through stands for both of its events. */
function withoutRidesIn(newestFirst) {
  const passedNext = new Map();
  return newestFirst.filter((event) => {
    const isRideIn = passedNext.get(spotOf(event));
    passedNext.set(spotOf(event), event.passed);
    return !isRideIn;
  });
}

/** The log's rows, newest first: `{id, day, event}`, or `{id, day, unconfirmed}` for a run of doubtful events in one day. */
export function logRows(events) {
  const rows = [];
  for (const event of withoutRidesIn(withStays([...events].reverse()).reverse())) {
    const [last, day] = [rows.at(-1), dayOf(event.at)];
    if (event.confirmedAt || event.passed) rows.push({ id: event.id, day, event });
    else if (last?.unconfirmed && last.day === day) last.unconfirmed.push(event);
    else rows.push({ id: event.id, day, unconfirmed: [event] });
  }
  return rows;
}
