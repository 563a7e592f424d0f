/** A rejection handler for work that nobody waits for. Only the message is logged, as an error may hold a token. */
export const logFailure = (work) => (error) => console.warn(`Could not ${work}: ${error.message}`);
