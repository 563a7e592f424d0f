// The zooms at which the server has street tiles. A tile is 512 points wide, so a map shows it one zoom later.
export const FIRST_ZOOM = 11;
export const LAST_ZOOM = 16;
