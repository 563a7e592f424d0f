import { OWN_FAMILY, PRIVATE, THIS_FAMILY } from '../answers.js';

const ofChild = ({ checkIn }) => ({ params: { id: checkIn.id } });

export const routes = {
  'GET /check-ins': [OWN_FAMILY],
  'PUT /check-ins/:id': [PRIVATE, (household) => ({ ...ofChild(household), body: { kind: 'help' } })],
  'POST /check-ins/:id/answer': [THIS_FAMILY, ofChild],
  'POST /check-ins/:id/end': [{ ...THIS_FAMILY, third: 403 }, ofChild],
};
