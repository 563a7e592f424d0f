import { changedFields } from '@family/rules/entries/fieldSets';
import isEmpty from 'lodash/isEmpty';
import { addImage, createEntry, removeImage } from '../../../sync/entries/actions';
import { fieldsOf, newPhotoKeys } from './draft';
import { saveInScope } from './scopes';

/**
 * Gives `save(draft, entry)` for one sitting in the editor, which queues only what differs from the `opened` draft, so
 * that it undoes nobody else's edits. It remembers each step, so saving again after a failure doubles nothing.
 */
export function createSaver({ entryId, scope, date, opened }) {
  let id = entryId;
  let before = fieldsOf(opened);
  const keysLeft = new Set(entryId ? opened.photos.map(({ key }) => key) : []);
  const addedKeys = new Set();

  return async function save(values, entry = { id }) {
    const draft = fieldsOf(values);
    const changes = changedFields(before, draft);
    if (!id) id = await createEntry(draft);
    else if (!isEmpty(changes)) await saveInScope(entryId ? scope : 'all', { entry, date, changes, before, draft });
    before = draft;

    for (const key of keysLeft) {
      if (values.photos.some((photo) => photo.key === key)) continue;
      await removeImage(id, key);
      keysLeft.delete(key);
    }
    for (const key of newPhotoKeys(values)) {
      if (addedKeys.has(key)) continue;
      await addImage(id, key);
      addedKeys.add(key);
    }
  };
}
