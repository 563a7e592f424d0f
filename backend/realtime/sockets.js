import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

const familyRoom = (id) => `family:${id}`;
const userRoom = (id) => `user:${id}`;
const sessionRoom = (id) => `session:${id}`;

/** Realtime over Socket.IO. The server alone picks rooms, and listens to nothing that a client sends. */
export function createSockets({ db, log }) {
  // Without long polling, any process can take any connection: no sticky sessions.
  const io = new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 4096 });
  if (db.pool) {
    const errorHandler = (error) => log.warn({ err: error }, 'could not reach the other processes');
    io.adapter(createAdapter(db.pool, { errorHandler }));
  }

  /** `identify(token)` gives the signed-in user, or undefined. */
  function attach(httpServer, identify) {
    io.attach(httpServer);
    io.use((socket, next) => {
      const admit = (user) => {
        socket.user = user;
        next(user ? undefined : new Error('signed_out'));
      };
      identify(socket.handshake.auth.token).then(admit, () => next(new Error('unavailable')));
    });
    io.on('connection', (socket) => {
      const { id, familyId, session } = socket.user;
      delete socket.user;
      socket.join([userRoom(id), sessionRoom(session.id), ...(familyId ? [familyRoom(familyId)] : [])]);
      // A removal or sign-out during the handshake found no socket to end. Closing makes the client start again.
      const recheck = (user) => user?.familyId === familyId || socket.conn.close();
      identify(socket.handshake.auth.token).then(recheck, () => socket.conn.close());
    });
  }

  // Socket.IO reads an empty list of rooms as everyone.
  const inRooms = (rooms, act) => rooms.length > 0 && act(io.to(rooms));

  return {
    attach,
    hasListeners: (familyId) => Boolean(db.pool) || io.sockets.adapter.rooms.has(familyRoom(familyId)),
    toFamily: (familyId, event, payload) => io.to(familyRoom(familyId)).emit(event, payload),
    toUsers: (userIds, event, payload) => inRooms(userIds.map(userRoom), (to) => to.emit(event, payload)),
    join: (userId, familyId) => io.to(userRoom(userId)).socketsJoin(familyRoom(familyId)),
    leave: (userId, familyId) => io.to(userRoom(userId)).socketsLeave(familyRoom(familyId)),
    endSessions: (sessionIds) => inRooms(sessionIds.map(sessionRoom), (to) => to.disconnectSockets(true)),
    /** Drops the connections without a goodbye, which is what makes clients reconnect. */
    async close() {
      io.engine?.close();
      await io.sockets.adapter.close();
    },
  };
}
