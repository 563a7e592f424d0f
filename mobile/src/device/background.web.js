// A browser gives positions only to a page that is open.
const nothing = async () => {};

export const startTracking = nothing;
export const stopTracking = nothing;
export const setFences = nothing;
export const lacksService = async () => false;
export const needsSatellites = async () => false;
export const isKeptAlive = () => false;
