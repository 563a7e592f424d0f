import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

export const putFields = async (member, { id }, fields) => (await member.ok('PUT', `/entries/${id}`, fields)).entry;

export const addEntry = (member, fields) => putFields(member, { id: randomUUID() }, { title: 'Bins', ...fields });

export const readEntry = async (member, { id }) => (await member.ok('GET', `/entries/${id}`)).entry;

export const changeDate = async (member, { id }, date, fields) =>
  (await member.ok('PUT', `/occurrences/${id}`, { date, ...fields })).occurrence;

export const tick = (member, entry, fields) => changeDate(member, entry, undefined, { status: 'done', ...fields });

export const untick = (member, entry, fields) => tick(member, entry, { status: 'open', ...fields });

export const listOccurrences = async (member, from, to = from) =>
  (await member.ok('GET', `/occurrences?from=${from}&to=${to}`)).occurrences;

export const scoreOf = async (member) =>
  (await member.ok('GET', '/leaderboard')).members.find(({ id }) => id === member.id);

/** A sharp pipeline for a plain picture. */
export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#7c3aed' } });

export function formWith(bytes, { field = 'file', name = 'photo.jpg', type = 'image/jpeg' } = {}) {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type }), name);
  return form;
}

export const uploadImage = async (member, bytes) =>
  (await member.ok('POST', '/media', formWith(bytes ?? (await picture().jpeg().toBuffer())))).key;

/** The names of a family's files on disk, thumbnails included. */
export const filesOf = (dataDir, { familyId }) =>
  readdir(join(dataDir, 'media', familyId)).catch((error) => (error.code === 'ENOENT' ? [] : Promise.reject(error)));
