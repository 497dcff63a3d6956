import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Listens on a free loopback port and returns the server's URL. */
export async function listenOnFreePort(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export interface ApiProxy {
  url: string;
  setIsConnected(isConnected: boolean): void;
  close(): void;
}

/**
 * One phone's TCP connection to the API. Disconnecting drops its requests and WebSockets, while
 * the app's own files still load, as they do on a phone.
 */
export async function startApiProxy(apiUrl: string): Promise<ApiProxy> {
  const { hostname, port } = new URL(apiUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isConnected) return void socket.destroy();
    sockets.add(socket);
    const apiSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    pipeline(socket, apiSocket, socket, () => sockets.delete(socket));
  });

  function setIsConnected(value: boolean): void {
    isConnected = value;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: await listenOnFreePort(server),
    setIsConnected,
    close() {
      setIsConnected(false);
      server.close();
    },
  };
}
