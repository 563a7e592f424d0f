// A browser runs nothing once its page is closed.
const nothing = async () => {};

export const defineBackgroundTasks = nothing;
export const startTracking = nothing;
export const stopTracking = nothing;
export const setFences = nothing;
export const startPeriodicCheck = nothing;
export const stopPeriodicCheck = nothing;
