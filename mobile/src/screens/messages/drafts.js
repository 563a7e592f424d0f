import { create } from 'zustand';
import { onFamilyForgotten } from '../../stores/familyStorage';

const useDrafts = create(() => ({}));

onFamilyForgotten(() => useDrafts.setState({}, true));

/** What has been typed in a thread waits there while the member looks elsewhere. */
export function useDraft(threadId) {
  const setDraft = (next) =>
    useDrafts.setState((drafts) => ({ [threadId]: typeof next === 'function' ? next(drafts[threadId] ?? '') : next }));
  return [useDrafts((drafts) => drafts[threadId] ?? ''), setDraft];
}
