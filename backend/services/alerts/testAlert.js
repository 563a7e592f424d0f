import { inMemberTransaction } from '../transactions.js';
import { raiseAlert } from './raise.js';

/** It takes the way of every other alert. The phone makes the `id`, so that a repeated request sends one. */
export const sendTestAlert = (context, user, id) =>
  inMemberTransaction(context, user, (transaction) =>
    raiseAlert(transaction, { key: id, to: [user.id], data: { kind: 'test', userId: user.id } }),
  );
