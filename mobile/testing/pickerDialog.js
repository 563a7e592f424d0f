import { nativeCalls, phonePart } from './hardware';

/** The native half of Android's date and time dialogs. `answer` is the instant that the user picks, or null to cancel. */
export const dialogs = phonePart('pickerDialogs', () => ({ opened: [], answer: null }));

const native = nativeCalls();

export const dialogModule = (action) => ({
  open: native((options) => {
    dialogs.opened.push(options);
    return dialogs.answer === null
      ? { action: 'dismissedAction' }
      : { action, timestamp: dialogs.answer, utcOffset: 0 };
  }),
  dismiss: native(() => false),
});
