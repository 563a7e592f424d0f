/** A file cannot be imported as it is. The message is for the operator. */
export class ImportError extends Error {}
