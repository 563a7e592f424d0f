import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { DateTime } from 'luxon';
import sharp from 'sharp';
import { SPOTS } from './cast.js';

const PICTURES = {
  pool: `<rect width="800" height="600" fill="#38BDF8"/>
    ${[150, 300, 450].map((y) => `<path d="M0 ${y}H800" stroke="#fff" stroke-width="14" stroke-dasharray="26 18"/>`).join('')}
    <circle cx="520" cy="300" r="110" fill="none" stroke="#F43F5E" stroke-width="70"/>
    <circle cx="520" cy="300" r="110" fill="none" stroke="#fff" stroke-width="70" stroke-dasharray="86.4"/>`,
  park: `<rect width="800" height="600" fill="#BAE6FD"/><circle cx="640" cy="130" r="70" fill="#FDE047"/>
    <ellipse cx="200" cy="640" rx="520" ry="260" fill="#4ADE80"/><ellipse cx="700" cy="680" rx="420" ry="240" fill="#22C55E"/>
    <rect x="190" y="270" width="36" height="160" fill="#92400E"/><circle cx="208" cy="230" r="105" fill="#15803D"/>
    <path d="M400 480h200l60 80H350z" fill="#F43F5E"/>`,
};

async function uploadPicture(member, name) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${PICTURES[name]}</svg>`;
  const form = new FormData();
  form.append(
    'file',
    new Blob([await sharp(Buffer.from(svg)).jpeg().toBuffer()], { type: 'image/jpeg' }),
    `${name}.jpg`,
  );
  return (await member.ok('POST', '/media', form)).key;
}

async function addEntry(author, assignees, { spot, picture, ...fields }) {
  const id = randomUUID();
  await author.ok('PUT', `/entries/${id}`, {
    ...fields,
    assigneeIds: assignees.map((member) => member.id),
    place: spot && { name: spot, lat: SPOTS[spot].lat, lng: SPOTS[spot].lng },
    imageKeys: picture && [await uploadPicture(author, picture)],
  });
  return id;
}

/** The family's plans, chores and messages, as `{at, run}` steps. */
export function pastLife([maya, sam, tom, nana], now) {
  const today = DateTime.fromMillis(now).startOf('day');
  const on = (days, hour) => today.plus({ days }).set({ hour }).toISO();
  const soon = (minutes) => DateTime.fromMillis(now).startOf('hour').plus({ minutes }).toISO();
  const plan = (assignees, title, start, end, more) =>
    addEntry(maya, assignees, { type: 'plan', title, start, end, ...more });
  const todo = (assignee, title, due, more) => addEntry(maya, [assignee], { type: 'todo', title, due, ...more });

  const chore = (agoMs, member, title, points) => ({
    at: now - agoMs,
    async run() {
      const id = await todo(member, title, new Date(now - agoMs + MINUTE).toISOString(), { points });
      await member.ok('PUT', `/occurrences/${id}`, { status: 'done' });
    },
  });

  const say = (agoMs, sender, text, recipient) => ({
    at: now - agoMs,
    run: () =>
      sender.ok('PUT', `/messages/${randomUUID()}`, { kind: 'text', text, recipientId: recipient?.id ?? null }),
  });

  async function fillCalendar() {
    await plan([sam, tom], 'Swimming', soon(60), soon(120), {
      spot: 'Pool',
      picture: 'pool',
      repeat: 'weekly',
      note: 'Goggles are in the blue bag.',
    });
    await plan([maya, sam, tom, nana], 'Picnic', on(3, 12), on(3, 15), { spot: 'Park', picture: 'park' });
    await plan([maya, tom], 'Parents’ evening', on(1, 18), on(1, 19), { spot: 'School', alertMinutes: 30 });
    await plan([nana], 'Choir', on(2, 19), on(2, 21), { repeat: 'weekly' });
    await plan([maya], 'Conference', today.plus({ days: 8 }).toISODate(), today.plus({ days: 10 }).toISODate(), {
      allDay: true,
    });
    await todo(sam, 'Feed the goldfish', on(0, 19), { repeat: 'daily', points: 5 });
    await todo(maya, 'Sign the school trip form', on(0, 21));
    await todo(tom, 'Collect Nana’s prescription', on(1, 17), { spot: 'Nana’s', points: 15 });
  }

  return [
    { at: now - 40 * HOUR, run: fillCalendar },
    chore(39 * HOUR, sam, 'Tidy your room', 30),
    chore(26 * HOUR, tom, 'Fix the bike', 20),
    chore(25 * HOUR, maya, 'Book the dentist', 10),
    chore(20 * HOUR, nana, 'Water the tomatoes', 15),
    chore(40 * MINUTE, sam, 'Maths homework', 20),
    say(21 * HOUR + 5 * MINUTE, tom, 'Has anyone seen Sam’s goggles?'),
    say(21 * HOUR, sam, 'The goldfish needed them'),
    say(21 * HOUR - 10 * MINUTE, maya, 'Rinsed, and back in the blue bag.'),
    say(3 * HOUR, nana, 'Who wants lemon cake for the picnic?'),
    say(170 * MINUTE, sam, 'ME!!!'),
    say(160 * MINUTE, maya, 'Yes please! We will bring sandwiches.'),
    say(90 * MINUTE, tom, 'I’ll bring the kite.'),
    say(30 * MINUTE, tom, 'I can take Sam swimming. Do we need milk?', maya),
  ];
}
