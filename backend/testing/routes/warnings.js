import { OWN_FAMILY, THIS_FAMILY } from '../answers.js';

const lowBattery = async ({ organiser }) => ({
  params: { id: (await organiser.ok('GET', '/warnings')).warnings[0].id },
  body: {},
});

const choiceChange = () => ({
  body: { crossing: { type: 'depart', wanted: false }, quietHours: { from: '22:00', until: '07:00', timeZone: 'UTC' } },
});

export const routes = {
  'GET /alert-choices': [OWN_FAMILY],
  'PATCH /alert-choices': [OWN_FAMILY, choiceChange],
  'GET /warnings': [OWN_FAMILY],
  'PUT /warnings/:id/answer': [THIS_FAMILY, lowBattery, 'organiser'],
};
