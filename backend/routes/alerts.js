import { choiceChangeSchema } from '@family/rules/alerts/choiceSchemas';
import { AlertChoices, Warnings } from '../replies/alerts.js';
import { changeAlertChoices, readChoices } from '../services/alerts/choices.js';
import { answerWarning, readWarnings } from '../services/warnings/warnings.js';

export default async function alertRoutes(api, { context }) {
  api.get(
    '/alert-choices',
    { schema: { summary: 'Read whom and what one hears about', response: { 200: AlertChoices } } },
    ({ user }) => readChoices(context, user),
  );

  api.patch(
    '/alert-choices',
    { schema: { summary: 'Change a choice of alerts', body: choiceChangeSchema, response: { 200: AlertChoices } } },
    ({ user, body }) => changeAlertChoices(context, user, body),
  );

  api.get(
    '/warnings',
    { schema: { summary: 'List the open warnings that one was told of', response: { 200: Warnings } } },
    ({ user }) => readWarnings(context, user),
  );

  api.put(
    '/warnings/:id/answer',
    { schema: { summary: 'Say "I\'m on it"', response: { 200: Warnings } } },
    ({ user, params }) => answerWarning(context, user, params.id),
  );
}
