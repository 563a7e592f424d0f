/** A second tap this soon after the first, and this near it in points, is a slip of the finger. */
export const DOUBLE_TAP = { ms: 350, reach: 24 };
