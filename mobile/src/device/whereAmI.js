import { t } from '../i18n';
import { takeFix } from './location';
import { askForLocation, readLocationAccess } from './locationAccess';

const failure = (code, cause) => Object.assign(new Error(t(`sharing.whereAmI.${code}`), { cause }), { code });

/**
 * This device's `{lat, lng, accuracyM}`, asking for permission if need be. It is not shared with the family.
 * Rejects with a message to show and a `code`: 'permission', 'servicesOff' or 'unavailable'.
 */
export async function findMyPosition() {
  await askForLocation({ inBackground: false });
  const { canLocate, issue } = await readLocationAccess();
  if (!canLocate) throw failure(issue);
  const { lat, lng, accuracyM } = await takeFix().catch((cause) => {
    throw failure('unavailable', cause);
  });
  return { lat, lng, accuracyM };
}
