import { t } from '../i18n';

/** `status` is 0 when there was no answer. `fields` maps a field's name to its error. */
export class ApiError extends Error {
  constructor({ status = 0, code, message, fields }) {
    super(message);
    Object.assign(this, { name: 'ApiError', status, code, fields });
  }

  /** Whether the same call may succeed later with nothing changed. */
  get isTemporary() {
    // An answer that is not our server's says nothing about the call, unless a proxy found it too large.
    if (this.code === 'unexpected') return this.status !== 413;
    return [0, 408, 429].includes(this.status) || this.status >= 500;
  }
}

export function toApiError({ response }) {
  if (!response) return new ApiError({ code: 'offline', message: t('sharing.server.unreachable') });
  const { status, data } = response;
  // A proxy or a Wi-Fi sign-in page answers with no error of ours.
  return new ApiError({ code: 'unexpected', message: t('sharing.server.unexpected'), ...data?.error, status });
}

/** A rejection handler for a write that has nothing left to do once its subject is gone. */
export function unlessMissing(error) {
  if (error.status !== 404) throw error;
}
