/** A phone keeps the layout of a covered screen, so only the web twin has work to do. */
export const WhileShown = ({ children }) => children;
