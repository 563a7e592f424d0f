/** A name for a folder, from ids that a server gave and that must not be able to name any other. */
export const folderName = (...ids) => ids.map((id) => String(id).replace(/[^\w-]/g, '')).join('_');
