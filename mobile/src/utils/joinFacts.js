/** "16:00 · Pool", leaving out whatever is empty. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
