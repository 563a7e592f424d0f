export const createMediaStore = () => ({});
