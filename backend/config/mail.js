import { object, string } from 'yup';
import { neededWith } from './fields.js';

const settings = object({
  SMTP_URL: string()
    .trim()
    .matches(/^smtps?:\/\/./, '${path} must start with smtp:// or smtps://'),
  MAIL_FROM: neededWith('SMTP_URL'),
});

export function readMailConfig(given) {
  const env = settings.validateSync(given, { stripUnknown: true });
  return { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM };
}
