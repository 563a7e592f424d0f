import { Server } from 'socket.io';
import { auditSockets } from './audit.js';
import { linkProcesses } from './processLink.js';
import { familyRoom, roomsOf, sessionRoom, userRoom } from './rooms.js';

const SOCKETS_PER_SESSION = 20;
// Each ping wakes a pocketed phone's radio. Proxies commonly close a connection after a minute's silence.
const PING_EVERY_MS = 50_000;

/** Realtime over Socket.IO. The server alone picks rooms, and listens to nothing that a client sends. */
export function createSockets({ db, log }) {
  // Without long polling, any process can take any connection: no sticky sessions.
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    pingInterval: PING_EVERY_MS,
  });
  // With no goodbye, which is what makes clients reconnect and catch up.
  const dropAll = () => Object.values(io.engine?.clients ?? {}).forEach((connection) => connection.close(true));
  const link = db.relay && linkProcesses(io, { relay: db.relay, log, onBreak: dropAll });
  const stopAudit = link && auditSockets(io, { db, log });
  const countIn = (room) => io.sockets.adapter.rooms.get(room)?.size ?? 0;
  let roomChanges;

  /** `identify(token)` gives the signed-in user, or undefined. */
  function attach(httpServer, identify) {
    /** Returns why the socket is refused, if it is. */
    async function checkHandshake(socket) {
      await link?.whenUp();
      const user = await identify(socket.handshake.auth.token);
      if (!user) return 'signed_out';
      socket.data = { userId: user.id, sessionId: user.session.id, familyId: user.familyId };
      return countIn(sessionRoom(user.session.id)) < SOCKETS_PER_SESSION ? undefined : 'unavailable';
    }

    io.attach(httpServer);
    io.use((socket, next) => {
      const answer = (refusal) => next(refusal && new Error(refusal));
      checkHandshake(socket).then(answer, () => answer('unavailable'));
    });
    io.on('connection', (socket) => {
      socket.join(roomsOf(socket.data));
      // A removal or sign-out during the handshake found no socket to end. Closing makes the client start again.
      const recheck = (user) => user?.familyId === socket.data.familyId || socket.conn.close();
      identify(socket.handshake.auth.token).then(recheck, () => socket.conn.close());
    });
  }

  // Socket.IO reads an empty list of rooms as everyone.
  const inRooms = (rooms, act) => rooms.length > 0 && act(io.to(rooms));

  function changeRooms(rooms, act) {
    inRooms(rooms, act);
    if (rooms.length > 0) roomChanges = link?.flush();
  }

  return {
    attach,
    hasListeners: (familyId) => Boolean(link) || countIn(familyRoom(familyId)) > 0,
    toFamily: (familyId, event, payload) => io.to(familyRoom(familyId)).emit(event, payload),
    toUsers: (userIds, event, payload) => inRooms(userIds.map(userRoom), (to) => to.emit(event, payload)),
    join: (userId, familyId) => changeRooms([userRoom(userId)], (to) => to.socketsJoin(familyRoom(familyId))),
    leave: (userId, familyId) => changeRooms([userRoom(userId)], (to) => to.socketsLeave(familyRoom(familyId))),
    endSessions: (sessionIds) => changeRooms(sessionIds.map(sessionRoom), (to) => to.disconnectSockets(true)),
    /** Resolves once every process will see the joins, leaves and ended sessions so far before any later event. */
    settled: async () => roomChanges,
    async close() {
      stopAudit?.();
      dropAll();
      await link?.close();
    },
  };
}
