import { useState } from 'react';
import { useEntry } from '../../../hooks/useEntries';
import { useSession } from '../../../stores/session';
import { serverNow } from '../../../sync/clock';
import { MissingEntry } from '../MissingEntry';
import { blankDraft } from './draft';
import { EntryForm } from './EntryForm';
import { openDraft, scopeOf } from './scopes';
import { useUnsaved } from './unsaved';

/** The form starts from the entry as it was first seen, so that a sync never overwrites what is being typed. */
function Sitting({ params }) {
  const { entryId, type, date, memberId } = params;
  const userId = useSession((session) => session.userId);
  const entry = useEntry(entryId);
  const { draft: unsaved, isLoaded } = useUnsaved(params);
  const [sitting, setSitting] = useState(null);

  if (!sitting && isLoaded && (entry || !entryId)) {
    const scope = entry ? scopeOf(entry, params) : 'all';
    const opened =
      unsaved?.opened ??
      (entry ? openDraft(scope, entry, date) : blankDraft({ type, date, assigneeId: memberId ?? userId }, serverNow()));
    setSitting({ params, scope, opened, resumed: unsaved?.values });
  }
  if (sitting) return <EntryForm {...sitting} entry={entry} wasDeleted={Boolean(entryId) && !entry} />;
  return isLoaded ? <MissingEntry /> : null;
}

export function EntryEditor({ route: { params = {} } }) {
  return <Sitting key={`${params.entryId}/${params.scope}`} params={params} />;
}
