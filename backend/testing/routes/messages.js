import { OWN_FAMILY, PRIVATE, THIS_FAMILY } from '../answers.js';
import { formWith } from '../entries.js';

export const routes = {
  'POST /media': [
    { ...OWN_FAMILY, stranger: 409, third: 409 },
    ({ image, looseKey }) => ({ query: { key: looseKey }, body: formWith(image) }),
  ],
  'GET /media/:key': [PRIVATE, ({ voice }) => ({ params: { key: voice.audioKey } })],
  'GET /media/:key/thumbnail': [THIS_FAMILY, ({ imageKey }) => ({ params: { key: imageKey } })],
  'GET /media/:key/clip.m4a': [PRIVATE, ({ voice }) => ({ params: { key: voice.audioKey } })],
  'GET /threads': [OWN_FAMILY],
  'GET /messages': [THIS_FAMILY, ({ organiser }) => ({ query: { with: organiser.id } })],
  'PUT /messages/:id': [
    PRIVATE,
    ({ direct }) => ({ params: { id: direct.id }, body: { kind: 'text', text: 'Changed' } }),
  ],
  'DELETE /messages/:id': [PRIVATE, ({ scheduled }) => ({ params: { id: scheduled.id } })],
  'POST /messages/:id/cancel': [PRIVATE, ({ scheduled }) => ({ params: { id: scheduled.id } })],
  'POST /messages/:id/read': [PRIVATE, ({ direct }) => ({ params: { id: direct.id } }), 'organiser'],
};
