// Safari ends an input method's word before it reports the Enter that chose it, and only this code tells.
const COMPOSING_KEY_CODE = 229;

/** Where there is a mouse, and so a keyboard with a Shift key for new lines, Enter submits. */
export const submitOnEnter = (submit) => ({
  onKeyPress(event) {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING_KEY_CODE) return;
    if (!window.matchMedia('(pointer: fine)').matches) return;
    event.preventDefault();
    submit();
  },
});

// A browser's keyboard can scroll only what it can focus.
export const SCROLLS_BY_KEYS = { tabIndex: 0 };
