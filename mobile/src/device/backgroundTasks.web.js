// A page runs nothing once it is closed.
const nothing = async () => {};

export const HAS_JOB_QUOTA = false;
export const defineBackgroundTasks = nothing;
export const startPeriodicCheck = nothing;
export const stopPeriodicCheck = nothing;
