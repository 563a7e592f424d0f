import { create } from 'zustand';

/** The question that the app's dialog is showing, or null. */
export const useQuestion = create(() => ({ question: null }));

/** Asks `{title, message, confirmLabel, cancelLabel, danger}` in the app's own dialog, and resolves to true or false. */
export function askToConfirm(question) {
  useQuestion.getState().question?.resolve(false);
  return new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));
}
