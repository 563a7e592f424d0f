import { iso } from '@family/rules/time/iso';

export const viewNotification = ({ id, title, body, data, createdAt }) => ({
  id: String(id),
  title,
  body,
  data,
  createdAt: iso(createdAt),
});
