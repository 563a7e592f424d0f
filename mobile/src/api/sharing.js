import { http } from './client';

/** Gives `{accepted, pending, notifications}`. */
export const postPoints = async (points, options) => (await http.post('/locations', { points }, options)).data;

export const putDeviceIssue = (device) => http.put('/me/device', device);

export const fetchSpots = async () => (await http.get('/spots')).data.spots;
