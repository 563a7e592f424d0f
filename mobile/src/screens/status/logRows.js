import { dayOf } from '../../utils/time';

const spotOf = (event) => event.spotId ?? event.spotName;

/** Takes events newest first. A confirmed departure gains `stayMs` when its arrival is known. */
function withStays(events) {
  const openArrivals = new Map();
  const measured = [...events].reverse().map((event) => {
    if (!event.confirmedAt) return event;
    const arrival = openArrivals.get(spotOf(event));
    openArrivals.set(spotOf(event), event.type === 'arrive' ? event : undefined);
    return event.type === 'depart' && arrival
      ? { ...event, stayMs: Date.parse(event.at) - Date.parse(arrival.at) }
      : event;
  });
  return measured.reverse();
}

/** The log's rows, newest first: `{id, day, event}`, or `{id, day, unconfirmed}` for a run of doubtful events in one day. */
export function logRows(events) {
  const rows = [];
  for (const event of withStays(events)) {
    const [last, day] = [rows.at(-1), dayOf(event.at)];
    if (event.confirmedAt) rows.push({ id: event.id, day, event });
    else if (last?.unconfirmed && last.day === day) last.unconfirmed.push(event);
    else rows.push({ id: event.id, day, unconfirmed: [event] });
  }
  return rows;
}
