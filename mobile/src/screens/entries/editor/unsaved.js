import { releaseUpload } from '../../../api/media';
import { getDraft, saveDraft, useSavedDraft } from '../../../sync/drafts';
import { logFailure } from '../../../utils/logFailure';
import { newPhotoKeys } from './draft';

// An editor's unsaved work is on disk, as Android often kills the app behind the camera. It is `{params, opened, values}`.
// `LATEST` points to the editor that was last in use, so that there is a way back to it.

const LATEST = 'entry-editor';

const nameOf = ({ entryId, scope, date }) =>
  ['entry', entryId ?? 'new', ...(entryId && scope && scope !== 'all' ? [scope, date] : [])].join('/');

export const useUnsaved = (params) => useSavedDraft(nameOf(params));

/** The `{params, title, pickingSince}` of the editor that was last left by a kill, or null. */
export const useLatestUnsaved = () => useSavedDraft(LATEST).draft;

export const getLatestUnsaved = () => getDraft(LATEST);

/** `pickingSince` is when the camera or the picker was opened, if it is open. */
export function keepUnsaved(params, { opened, values, pickingSince }) {
  saveDraft(nameOf(params), { opened, values, uploadKeys: newPhotoKeys(values) });
  saveDraft(LATEST, { params, title: values.title, pickingSince });
}

export function forgetUnsaved(params) {
  if (getDraft(nameOf(params))) saveDraft(nameOf(params), null);
  if (getDraft(LATEST) && nameOf(getDraft(LATEST).params) === nameOf(params)) saveDraft(LATEST, null);
}

export function discardUnsaved(params) {
  for (const key of getDraft(nameOf(params))?.uploadKeys ?? []) releaseUpload(key).catch(logFailure('remove a photo'));
  forgetUnsaved(params);
}
