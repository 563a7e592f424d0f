export const familyRoom = (id) => `family:${id}`;
export const userRoom = (id) => `user:${id}`;
export const sessionRoom = (id) => `session:${id}`;

export const roomsOf = ({ userId, sessionId, familyId }) => [
  userRoom(userId),
  sessionRoom(sessionId),
  ...(familyId ? [familyRoom(familyId)] : []),
];
