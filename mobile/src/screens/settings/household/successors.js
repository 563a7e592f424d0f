/** The members who could take the organiser's role from `user`: the others who have an e-mail address. */
export const successorsOf = (user, members) =>
  members.filter(({ id, hasAddress }) => id !== user?.id && hasAddress !== false);
