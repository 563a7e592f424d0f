import { randomUUID } from 'node:crypto';
import { formWith } from './entries.js';

const WAV_RATE = 8000;

/** Sends a text to everyone, unless `fields` say otherwise, and returns the message. */
export const say = async (member, text, fields = {}) =>
  (await member.ok('PUT', `/messages/${randomUUID()}`, { recipientId: null, kind: 'text', text, ...fields })).message;

/** The first page of a member's thread with `other`, or with everyone. */
export const threadOf = async (member, other) =>
  (await member.ok('GET', `/messages?with=${other?.id ?? 'everyone'}`)).messages;

export const textsOf = async (member, other) => (await threadOf(member, other)).map(({ text }) => text);

export const fromNow = (server, ms) => new Date(server.now() + ms).toISOString();

export const payloadsOf = (heard, event) => heard.filter((it) => it.event === event).map(({ payload }) => payload);

/** Silence as an 8-bit mono WAV file. */
export function wav(seconds, rate = WAV_RATE) {
  const samples = Buffer.alloc(Math.round(seconds * rate), 128);
  const numbers = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const [pcmMono, oneByteOfEightBits] = [0x00010001, 0x00080001];
  return Buffer.concat([
    ...[Buffer.from('RIFF'), numbers(36 + samples.length), Buffer.from('WAVEfmt ')],
    numbers(16, pcmMono, rate, rate, oneByteOfEightBits),
    ...[Buffer.from('data'), numbers(samples.length), samples],
  ]);
}

/** Uploads a clip and sends it. */
export async function speak(member, fields = {}, bytes = wav(2)) {
  const { key } = await member.ok('POST', '/media', formWith(bytes, { name: 'clip.wav', type: 'audio/wav' }));
  return say(member, undefined, { kind: 'voice', audioKey: key, ...fields });
}
