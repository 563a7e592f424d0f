import { useState } from 'react';
import { useEntry } from '../../../hooks/useEntries';
import { useSession } from '../../../stores/session';
import { serverNow } from '../../../sync/clock';
import { MissingEntry } from '../MissingEntry';
import { blankDraft, draftOf } from './draft';
import { EntryForm } from './EntryForm';

function NewEntry({ type, date, memberId }) {
  const userId = useSession((session) => session.userId);
  const [opened] = useState(() => blankDraft({ type, date, assigneeId: memberId ?? userId }, serverNow()));
  return <EntryForm opened={opened} />;
}

/** The form starts from the entry as it was first seen, so that a sync never overwrites what is being typed. */
function ExistingEntry({ entryId }) {
  const entry = useEntry(entryId);
  const [opened, setOpened] = useState(null);
  if (entry && !opened) setOpened(draftOf(entry));
  return opened ? <EntryForm opened={opened} entry={entry} wasDeleted={!entry} /> : <MissingEntry />;
}

export function EntryEditor({ route: { params = {} } }) {
  return params.entryId ? <ExistingEntry key={params.entryId} entryId={params.entryId} /> : <NewEntry {...params} />;
}
