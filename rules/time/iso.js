/** An instant as the API writes it, or null for none. */
export const iso = (time) => (time == null ? null : new Date(time).toISOString());
