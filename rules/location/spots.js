/** A spot with no list watches everyone, later joiners included. */
export const watches = ({ watchedUserIds }, userId) => watchedUserIds === null || watchedUserIds.includes(userId);
