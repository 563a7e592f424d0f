import { EVERYONE } from '@family/rules/messages/messageSchemas';

const isOfPrivateMessage = ({ kind, with: thread }) => kind === 'message' && thread !== EVERYONE;

/** Deletes the alerts in a member's inbox that quote a private message. */
export async function deletePrivateAlertsOf(tx, userId) {
  const rows = await tx.selectFrom('notifications').select(['id', 'data']).where('userId', '=', userId).execute();
  for (const { id, data } of rows) {
    if (isOfPrivateMessage(JSON.parse(data))) await tx.deleteFrom('notifications').where('id', '=', id).execute();
  }
}
