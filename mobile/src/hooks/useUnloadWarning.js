/** Only a browser can close or reload the page under a form, so only the web twin has work to do. */
export function useUnloadWarning() {}
