/** Props for a multi-line field whose Enter key should submit. On a phone that key starts a new line. */
export const submitOnEnter = () => ({});

/** Props for a list that the arrow keys should scroll. */
export const SCROLLS_BY_KEYS = {};
