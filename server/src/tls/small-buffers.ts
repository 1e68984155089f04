import { type Socket } from 'node:net';
import { type Server } from 'node:tls';

/**
 * Hands a connection to TLS only once its first bytes have come. Node sizes a connection's read
 * buffer by its first read and keeps it to the end: 64 KB when it reads for itself, about 1 KB when
 * it is given the client's hello. With thousands of idle devices that is most of the memory.
 */
export function keepBuffersSmall(server: Server, helloTimeout: number): void {
  const secure = server.listeners('connection');
  server.removeAllListeners('connection').on('connection', (socket: Socket) => {
    const drop = () => socket.destroy();
    socket.on('error', drop).setTimeout(helloTimeout, drop);
    socket.once('readable', () => {
      if (socket.readableLength === 0) return drop();
      socket.off('error', drop).setTimeout(0, drop);
      for (const listener of secure) listener.call(server, socket);
    });
  });
}
