import { isIP } from 'node:net';

/** The public address from what was typed or pasted, such as "Family.Example.org/". Throws if phones could not use it. */
export function readAddress(given) {
  const typed = given.normalize('NFKC').trim();
  const written = typed.includes('://') ? typed : `https://${typed}`;
  const url = URL.canParse(written) && new URL(written);
  if (!url || !/^https?:$/.test(url.protocol)) throw new Error('Give an address such as family.example.org');
  if (url.protocol === 'http:') throw new Error(`Positions must not cross the internet unencrypted. Give ${url.host}`);
  if (isIP(url.hostname.replace(/^\[|\]$/g, ''))) {
    throw new Error('Phones trust a certificate only for a name. Point a name at this number, and give the name');
  }
  if (!/^[a-z\d.-]+$/.test(url.hostname)) throw new Error('Give an address such as family.example.org');
  if (url.href !== `${url.origin}/`) throw new Error(`The server needs a name of its own. Give only ${url.host}`);
  return url.origin;
}
