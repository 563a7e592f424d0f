import { t } from '../../i18n';
import { setOccurrenceStatus } from '../../sync/entries/actions';
import { showFailure, showNotice } from '../notice';

/** Ticks or un-ticks. A ticked row may leave the screen, so with `offersUndo` a slip of the thumb can be taken back. */
export async function toggleTodo(occurrence, { offersUndo } = {}) {
  const isTicking = occurrence.status !== 'done';
  try {
    await setOccurrenceStatus(occurrence, isTicking ? 'done' : 'open');
  } catch (error) {
    return showFailure(error);
  }
  if (!isTicking || !offersUndo) return;
  showNotice({
    tone: 'good',
    title: t('entries.tick.done', { title: occurrence.entry.title }),
    message: t('entries.tick.undo'),
    onPress: () => setOccurrenceStatus(occurrence, 'open').catch(showFailure),
  });
}
