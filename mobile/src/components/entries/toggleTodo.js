import { awardsFor, earnerOf } from '@family/rules/entries/scoring';
import sumBy from 'lodash/sumBy';
import { t } from '../../i18n';
import { serverNow } from '../../sync/clock';
import { setOccurrenceStatus } from '../../sync/entries/actions';
import { joinFacts } from '../../utils/joinFacts';
import { showFailure, showToast } from '../feedback/toast';

/** Says nothing of a second tick, as only the server knows whether that pays. */
function describeEarnings(occurrence, members) {
  const count = occurrence.wasEverTicked ? 0 : sumBy(awardsFor(occurrence, serverNow()), 'points');
  const name = earnerOf(occurrence.entry, members)?.nickname;
  return count > 0 && t(name ? 'entries.tick.earnedFor' : 'entries.tick.earned', { count, name });
}

/** Ticks or un-ticks. A ticked row may leave the screen, so with `offersUndo` a slip of the thumb can be taken back. */
export async function toggleTodo(occurrence, { members, offersUndo }) {
  const isTicking = occurrence.status !== 'done';
  if (isTicking && occurrence.isTooEarly) return showToast({ tone: 'caution', title: t('entries.tick.tooEarly') });
  try {
    await setOccurrenceStatus(occurrence, isTicking ? 'done' : 'open');
  } catch (error) {
    return showFailure(error);
  }
  if (!isTicking) return;
  showToast({
    tone: 'good',
    title: t('entries.tick.done', { title: occurrence.entry.title }),
    message: joinFacts(describeEarnings(occurrence, members), offersUndo && t('entries.tick.undo')),
    onPress: offersUndo && (() => setOccurrenceStatus(occurrence, 'open').catch(showFailure)),
  });
}
