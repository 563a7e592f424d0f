import { iso } from '@family/rules/time/iso';

export const viewNotification = ({ id, title, body, data, createdAt, readAt }) => ({
  id: String(id),
  title,
  body,
  data,
  createdAt: iso(createdAt),
  read: readAt !== null,
});
