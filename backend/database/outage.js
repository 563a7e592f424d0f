const SQLITE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM)/;
// PostgreSQL's classes for lost connections, deadlocks, exhausted resources, shutdowns and I/O errors.
const POSTGRES = /^(08|40|53|57|58)[0-9A-Z]{3}$/;
const SYSTEM = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|EAI_AGAIN|ENOTFOUND|ENOSPC|EDQUOT)$/;
// The pg client gives these no code.
const CLIENT = /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** Whether storage is out of reach for now, so that the same request may succeed later. */
export const isOutage = ({ code = '', message = '' }) =>
  [SQLITE, POSTGRES, SYSTEM].some((pattern) => pattern.test(code)) || CLIENT.test(message);
