import { LINK_LIFE_MS, LINK_MINUTES } from '@family/rules/accounts/signInLinkSchemas';
import { HOUR } from '@family/rules/time/durations';
import { HttpError } from '../../errors.js';
import {
  deleteExpiredLinksTo,
  deleteLinksTo,
  findLiveLinkTo,
  insertLink,
  listLapsedAddresses,
} from '../../models/accounts/signInLinks.js';
import { inviteParameters } from '../families/invites.js';
import { spendAttempt } from './attempts.js';
import { hashToken, newToken } from './tokens.js';

const mailWith = (link, resetsPassword) => ({
  subject: resetsPassword ? 'Reset your password for Family Planner' : 'Your sign-in link for Family Planner',
  text: [
    `Open this link to ${resetsPassword ? 'choose a new password for' : 'sign in to'} Family Planner:`,
    link,
    `It works once, for ${LINK_MINUTES} minutes. If you did not ask for it, ignore this mail and pass it on to nobody.`,
  ].join('\n\n'),
});

/** Anyone can ask for links to any address. That never leaves its owner without one that works. */
async function limitRequests(context, email, address) {
  const hasLink = await findLiveLinkTo(context.db.read, email, Date.now());
  const limits = [
    { key: `link:${email}:${address}`, max: hasLink ? 5 : Infinity, windowMs: HOUR },
    { key: `link:${email}`, max: hasLink ? 15 : Infinity, windowMs: HOUR },
    { key: `link-from:${address}`, max: 30, windowMs: HOUR },
  ];
  await spendAttempt(context, limits, { cause: 'Too many links were asked for', wayIn: hasLink && 'use the last one' });
}

/** An invite travels in the link, which may open on another device. Anything else that was sent as one stays out. */
function linkTo({ publicUrl }, token, { resetsPassword, ...invite }) {
  const isInvite = invite.inviteCode && /^\w+$/.test(`${invite.inviteCode}${invite.inviteKey ?? ''}`);
  const parameters = [`token=${token}`, resetsPassword && 'reset=yes', isInvite && inviteParameters(invite)];
  return `${publicUrl}/sign-in-link?${parameters.filter(Boolean).join('&')}`;
}

/** Does the same whether or not the address has an account, so the reply tells nobody which. */
export async function requestLink(context, { email, ...carried }, { address, heldToken }) {
  const { config, db, log, mailer } = context;
  await limitRequests(context, email, address);
  const token = newToken();
  const askerId = heldToken && hashToken(heldToken);
  await db.write((tx) =>
    insertLink(tx, { id: hashToken(token), email, askerId, expiresAt: Date.now() + LINK_LIFE_MS }),
  );
  try {
    await mailer.send({ to: email, ...mailWith(linkTo(config, token, carried), carried.resetsPassword) });
  } catch ({ code, responseCode }) {
    // A mail server's own words often quote the address.
    log.error({ code, responseCode }, 'could not send a sign-in link');
    throw new HttpError(503, 'mail_failed', 'The mail could not be sent. Check the address, or try again later');
  }
  return { delivery: mailer.delivery };
}

/** Ends every link to an address, and the mail that holds them if it is still here. */
export async function forgetLinksTo({ context, tx, afterCommit }, email) {
  await deleteLinksTo(tx, email);
  afterCommit(() =>
    context.mailer.withdraw(email).catch((error) => context.log.warn({ err: error }, 'could not delete a mail')),
  );
}

export async function dropLapsedLinks({ db, mailer }) {
  for (const { email } of await listLapsedAddresses(db.read, Date.now())) {
    await mailer.withdraw(email);
    await db.write((tx) => deleteExpiredLinksTo(tx, email, Date.now()));
  }
}

export const jobs = [{ name: 'sign-in links', pattern: '*/5 * * * *', run: dropLapsedLinks }];
