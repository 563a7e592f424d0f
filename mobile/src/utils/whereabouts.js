import { nameCrossing, wordCrossing } from '@family/rules/alerts/wording';
import { isStale } from '@family/rules/location/position';
import { LOW_BATTERY_PCT } from '@family/rules/warnings/battery';
import lowerFirst from 'lodash/lowerFirst';
import upperFirst from 'lodash/upperFirst';
import { t } from '../i18n';
import { formatMomentInSentence } from './time';

export const EVENT_ICONS = { arrive: 'enter-outline', depart: 'exit-outline' };

/** "noPhone", "hidden", "waiting" (sharing, with no position yet), "stale" or "live". */
export function presenceOf({ hasPhone, shareLocation, location }, now) {
  if (hasPhone === false) return 'noPhone';
  if (!shareLocation) return 'hidden';
  if (!location) return 'waiting';
  return isStale(location, now) ? 'stale' : 'live';
}

export const moodOf = (member, now) => ({ hidden: 'incognito', stale: 'dozing' })[presenceOf(member, now)] ?? 'awake';

/** Whether an event is the arrival at the spot where the member was last seen. */
export const beganStay = (event, { spot }) =>
  event?.type === 'arrive' && event.spotId === spot?.id && event.at === spot?.since;

/** Then "since" would pass the time of the first point off as the time of arrival. */
const hasArrivedUnseen = (member) => beganStay(member.lastSpotEvent, member) && Boolean(member.lastSpotEvent.notBefore);

/** Only a live position is put in the present tense. */
export function describePlace(member, now) {
  const presence = presenceOf(member, now);
  if (presence === 'hidden' && Date.parse(member.hiddenUntil) > now) {
    return t('status.where.hiddenUntil', { time: formatMomentInSentence(member.hiddenUntil, now) });
  }
  if (['noPhone', 'hidden', 'waiting'].includes(presence)) return t(`status.where.${presence}`);

  const { spot, placeName } = member;
  const place = placeName ?? t('status.where.unnamed');
  if (presence === 'stale')
    return spot
      ? t('status.where.lastAt', { spot: spot.name })
      : t('status.where.lastNear', { place: lowerFirst(place) });
  if (!spot) return place;
  return spot.since && !hasArrivedUnseen(member)
    ? t('status.where.atSince', { spot: spot.name, time: formatMomentInSentence(spot.since, now) })
    : t('status.where.at', { spot: spot.name });
}

/** Why a position is old, missing or about to be, or null when there is nothing to worry about. */
export function describeTrouble(member, now, { isOffline } = {}) {
  const presence = presenceOf(member, now);
  const { issue, location } = member;
  if (!member.shareLocation) return null;
  // Offline, the reader cannot know that the member's phone is to blame.
  if (isOffline && presence !== 'live') return t('status.why.unreachable');
  // A phone that shares only from the foreground is doing well for as long as it is heard from.
  if (issue && (issue !== 'foregroundOnly' || presence !== 'live')) return t(`status.why.${issue}`);
  if (presence !== 'stale') return null;
  return t((location.batteryPct ?? 100) <= LOW_BATTERY_PCT ? 'status.why.battery' : 'status.why.silent');
}

/** "Left School" */
export const describeEvent = (event) => upperFirst(nameCrossing(event));

/** "Left School 15:42", or "Left School between 12:00 and 18:40" */
export const describeLastEvent = (event, now) =>
  upperFirst(wordCrossing(event, (moment) => formatMomentInSentence(moment, now)));

/** "At School since 08:12" already says "Arrived at School 08:12". */
export const placeTellsLastEvent = (member, now) =>
  presenceOf(member, now) === 'live' && beganStay(member.lastSpotEvent, member) && !hasArrivedUnseen(member);
