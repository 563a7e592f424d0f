import { isStale } from '@family/rules/position';
import { t } from '../i18n';
import { formatMoment } from './time';

export const LOW_BATTERY_PCT = 15;

/** "hidden", "waiting" (sharing, with no position yet), "stale" or "live". */
export function presenceOf({ shareLocation, location }, now) {
  if (!shareLocation) return 'hidden';
  if (!location) return 'waiting';
  return isStale(location, now) ? 'stale' : 'live';
}

export const moodOf = (member, now) => ({ hidden: 'incognito', stale: 'dozing' })[presenceOf(member, now)] ?? 'awake';

/** Only a live position is put in the present tense. */
export function describePlace(member, now) {
  const presence = presenceOf(member, now);
  if (presence === 'hidden' || presence === 'waiting') return t(`status.where.${presence}`);

  const { spot, placeName } = member;
  const place = placeName ?? t('status.where.unnamed');
  if (presence === 'stale')
    return spot ? t('status.where.lastAt', { spot: spot.name }) : t('status.where.lastNear', { place });
  if (!spot) return place;
  return spot.since
    ? t('status.where.atSince', { spot: spot.name, time: formatMoment(spot.since, now) })
    : t('status.where.at', { spot: spot.name });
}

/** Why a position is old, missing or about to be, or null when there is nothing to worry about. */
export function describeTrouble(member, now, { isOffline } = {}) {
  const presence = presenceOf(member, now);
  const { issue, location } = member;
  if (presence === 'hidden') return null;
  // A phone that shares only from the foreground is doing well for as long as it is heard from.
  if (issue && (issue !== 'foregroundOnly' || presence !== 'live')) return t(`status.why.${issue}`);
  if (presence !== 'stale') return null;
  if (isOffline) return t('status.why.unreachable');
  return t((location.batteryPct ?? 100) <= LOW_BATTERY_PCT ? 'status.why.battery' : 'status.why.silent');
}

/** "Left School" */
export const describeEvent = ({ type, spotName }) => t(`status.event.${type}`, { spot: spotName });
