import { object } from 'yup';
import { flag, identifier, idList, latitude, longitude, name, wholeBetween } from '../fields.js';
import { LIMITS } from '../limits.js';

export const SPOT_RADIUS_M = { min: 100, max: 1000, default: 200 };

const fields = {
  name: name('Name', 40),
  lat: latitude(),
  lng: longitude(),
  radiusM: wholeBetween('Radius', SPOT_RADIUS_M.min, SPOT_RADIUS_M.max),
  // Null watches everyone, including members who join later.
  watchedUserIds: idList('Member').max(LIMITS.membersPerFamily).nullable(),
  notifyArrive: flag('Arrival alert'),
  notifyDepart: flag('Departure alert'),
};

export const spotChangeSchema = object(fields);

export const spotSchema = object({
  name: fields.name.required('Name is required'),
  lat: fields.lat.required('Pick a place'),
  lng: fields.lng.required('Pick a place'),
  radiusM: fields.radiusM.default(SPOT_RADIUS_M.default),
  watchedUserIds: fields.watchedUserIds.default(null),
  notifyArrive: fields.notifyArrive.default(true),
  notifyDepart: fields.notifyDepart.default(true),
});

/** The sender may make the id, so that a repeated request saves one spot. */
export const newSpotSchema = spotSchema.shape({ id: identifier('id').uuid('id must be a UUID') });
