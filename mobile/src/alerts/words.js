import { canWord, wordAlert } from '@family/rules/alerts/wording';
import { useSession } from '../stores/session';

/** An alert's `title` and `body` by the reader's `clock`, and with the `member`'s present nickname if one is given. */
export function wordsOf({ title, body, data }, clock, member) {
  if (!canWord(data)) return { title, body };
  const isOwn = data.userId === useSession.getState().userId;
  return wordAlert(data, { name: member?.nickname ?? data.nickname, isOwn, clock });
}
