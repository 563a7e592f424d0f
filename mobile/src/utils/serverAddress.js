import { t } from '../i18n';
import { string } from 'yup';

const ADDRESS = /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

// The hosts that iOS lets this app reach by plain HTTP: private and VPN address ranges, `.local` names and names with no dot.
const HOME_HOSTS = [
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+){2}$/,
  /^\[(::1|(f[cd][\da-f]{2}|fe80):.*)\]$/,
  /\.local$/,
  /^[a-z][a-z\d-]*$/,
];

const isHomeHost = (host) => HOME_HOSTS.some((pattern) => pattern.test(host));

function parse(text) {
  const [matched, scheme, name, port = '', path = ''] = ADDRESS.exec(text.trim()) ?? [];
  if (!matched) return null;
  const host = name.toLowerCase();
  const protocol = scheme?.toLowerCase() ?? (isHomeHost(host) ? 'http' : 'https');
  return {
    url: `${protocol}://${host}${port}${path.replace(/(\/api)?\/*$/, '')}`,
    isSafe: protocol === 'https' || isHomeHost(host),
  };
}

/** Casts an address as people type it to a base URL. Positions and passwords cross the internet only by HTTPS. */
export const serverAddressSchema = string()
  .transform((text) => parse(text ?? '')?.url ?? text?.trim())
  .required(() => t('sharing.server.missing'))
  .test(
    'address',
    () => t('sharing.server.malformed'),
    (text) => !text || parse(text) !== null,
  )
  .test(
    'encrypted',
    () => t('sharing.server.unencrypted'),
    (text) => parse(text ?? '')?.isSafe !== false,
  );
