/** Props for a multi-line field whose Enter key should submit. On a phone that key starts a new line. */
export const submitOnEnter = () => ({});
