import { changedFields } from '@family/rules/entries/fieldSets';
import isEmpty from 'lodash/isEmpty';
import { addImage, createEntry, removeImage, reviseEntry } from '../../../sync/entries/actions';
import { fieldsOf } from './draft';

/**
 * Gives `save(draft)` for one sitting in the editor, which queues only what differs from the `opened` draft, so that it
 * undoes nobody else's edits. It remembers each step, so saving again after a failure doubles nothing.
 */
export function createSaver(entryId, opened) {
  let id = entryId;
  let fields = fieldsOf(opened);
  const keysLeft = new Set(entryId ? opened.photos.map(({ key }) => key) : []);
  const addedUris = new Set();

  return async function save(draft) {
    const changes = changedFields(fields, fieldsOf(draft));
    if (!id) id = await createEntry(fieldsOf(draft));
    else if (!isEmpty(changes)) await reviseEntry(id, changes, { seen: fields });
    fields = fieldsOf(draft);

    for (const key of keysLeft) {
      if (draft.photos.some((photo) => photo.key === key)) continue;
      await removeImage(id, key);
      keysLeft.delete(key);
    }
    for (const { uri } of draft.photos) {
      if (!uri || addedUris.has(uri)) continue;
      await addImage(id, uri);
      addedUris.add(uri);
    }
  };
}
