import { EventEmitter } from 'node:events';

/** The stand-in for Socket.IO: the same calls and event names, within one process. */
export function createMemoryRealtime() {
  const clients = new Set();
  const where = (matches) => [...clients].filter(matches);
  const emit = (matches, event, payload) => where(matches).forEach(({ emitter }) => emitter.emit(event, payload));
  const move = (userId, familyId) => where(({ id }) => id === userId).forEach((client) => (client.familyId = familyId));
  let identifyUser;

  return {
    attach: (_httpServer, identify) => (identifyUser = identify),
    /** Returns an emitter of what a socket with this token would hear. */
    async connect(token) {
      const user = await identifyUser(token);
      if (!user) throw new Error('signed_out');
      const client = { ...user, emitter: new EventEmitter() };
      clients.add(client);
      return client.emitter;
    },
    hasListeners: (familyId) => where((client) => client.familyId === familyId).length > 0,
    toFamily: (familyId, event, payload) => emit((client) => client.familyId === familyId, event, payload),
    toUsers: (userIds, event, payload) => emit(({ id }) => userIds.includes(id), event, payload),
    join: move,
    leave: (userId) => move(userId, null),
    endSessions: (ids) => where(({ session }) => ids.includes(session.id)).forEach((client) => clients.delete(client)),
    settled: async () => {},
    close: async () => clients.clear(),
  };
}
