const SQLITE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM)/;
// PostgreSQL's classes for lost connections, refused passwords, missing databases, deadlocks, exhausted resources,
// shutdowns and I/O errors. Then a lock that took too long, a transaction that idled, and a standby that cannot write.
const POSTGRES = /^((08|28|3D|40|53|57|58)[0-9A-Z]{3}|55P03|25P03|25006)$/;
const NETWORK = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|EAI_AGAIN|ENOTFOUND)$/;
const DISK = /^(ENOSPC|EDQUOT|EFBIG|EROFS|EIO|ESTALE|EMFILE|ENFILE)$/;
// The pg client gives these no code.
const CLIENT = /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** Whether storage is out of reach for now, so that the same request may succeed later. */
export const isOutage = ({ code = '', message = '' }) =>
  [SQLITE, POSTGRES, NETWORK, DISK].some((pattern) => pattern.test(code)) || CLIENT.test(message);
