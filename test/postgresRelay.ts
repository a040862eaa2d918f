import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Stands between a server and its PostgreSQL, so that a test can break the network. */
export async function postgresRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets: Socket[] = [];
  let fatalText: string | undefined;

  const relay = createServer((socket) => {
    const onward = connect(Number(port), hostname);
    socket.on('data', (bytes) => fatalText && bytes.includes(fatalText) && socket.destroy());
    socket.on('close', () => onward.destroy());
    socket.pipe(onward).pipe(socket);
    for (const end of [socket, onward]) sockets.push(end.on('error', () => undefined));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  const dropAll = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: url.href,
    dropAll,
    /** Drops each connection that sends this text, until it is called with none. */
    dropOn: (text?: string) => void (fatalText = text),
    goSilent: () => sockets.forEach((socket) => socket.unpipe()),
    close() {
      dropAll();
      relay.close();
    },
  };
}
