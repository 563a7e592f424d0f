/** What an upload costs to write, counted in points. */
export const weightOf = ({ points = [] }) => 10 + points.length;
