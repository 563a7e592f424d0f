import { SCHEDULE_FIELDS, pickFields } from '@family/rules/entries/fieldSets';
import { LAST_DAY } from '@family/rules/entries/recurrence';
import { hasDateBefore, isSeries, partsOf } from '@family/rules/entries/series';
import { addDays, earlierOf } from '@family/rules/time/days';
import { askToConfirm } from '../../components/feedback/confirm';
import { t } from '../../i18n';
import { changeDate, removeEntry, reviseEntry } from '../../sync/entries/actions';

/** Ends a repeat within its last `part` that has a date before this one. Any parts after that go. */
function endBefore(entry, part, date) {
  const repeatUntil = [addDays(date, -1), part.until, part.entry.repeatUntil ?? LAST_DAY].reduce(earlierOf);
  if (part.until === LAST_DAY) return reviseEntry(entry.id, { repeatUntil });
  return reviseEntry(entry.id, { ...pickFields(part.entry, SCHEDULE_FIELDS), repeatUntil }, { fromDate: part.from });
}

/**
 * Deletes one date of an entry, that and later ones, or all. Only the last cannot be undone, so it asks first, and then
 * calls `onRemoving`. Resolves with whether anything was deleted.
 */
export async function deleteDates(entry, { scope, date }, onRemoving) {
  if (scope === 'date') return changeDate({ entryId: entry.id, date }, { isSkipped: true }).then(() => true);
  const kept = scope === 'later' && partsOf(entry).findLast((part) => hasDateBefore(part, date));
  if (kept) return endBefore(entry, kept, date).then(() => true);

  const isSure = await askToConfirm({
    title: t('entries.editor.deleteTitle', { title: entry.title }),
    message: t(isSeries(entry) ? 'entries.editor.deleteSeriesMessage' : 'entries.editor.deleteMessage'),
    confirmLabel: t('common.delete'),
    danger: true,
  });
  if (!isSure) return false;
  onRemoving?.();
  await removeEntry(entry.id);
  return true;
}
