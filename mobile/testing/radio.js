import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** One phone's link to the server: a TCP relay that can lose its signal, or lose a reply after the server has acted. */
export async function startRadio(serverPort) {
  const sockets = new Set();
  const radio = { hasSignal: true, requests: [], bytes: 0 };
  let doomed;

  const relay = createServer((phone) => {
    if (!radio.hasSignal) return phone.destroy();
    const server = connect(serverPort, '127.0.0.1');
    let losesReply = false;
    for (const [socket, other] of [
      [phone, server],
      [server, phone],
    ]) {
      sockets.add(socket);
      socket.on('data', ({ length }) => (radio.bytes += length));
      socket.on('error', () => other.destroy());
      socket.on('close', () => sockets.delete(socket) && other.end());
    }
    phone.on('data', (bytes) => {
      const [request] = /^[A-Z]+ \/api\S*/.exec(bytes.toString('latin1', 0, 300)) ?? [];
      if (request) radio.requests.push(request);
      if (request && doomed?.test(request)) [losesReply, doomed] = [true, undefined];
      server.write(bytes);
    });
    server.on('data', (bytes) => (losesReply ? phone.destroy() : phone.write(bytes)));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(radio, {
    url: `http://127.0.0.1:${relay.address().port}`,
    dropConnections: () => sockets.forEach((socket) => socket.destroy()),
    loseNextReply: (pattern) => void (doomed = pattern),
    close() {
      relay.close();
      radio.dropConnections();
    },
  });
}
