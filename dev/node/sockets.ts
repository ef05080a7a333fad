import { connect } from 'node:net';
import type { SocketFactory } from '../../src/services/sockets';

export const nodeSockets: SocketFactory = ({ host, port, connectTimeout }) => {
  const socket = connect({ host, port, timeout: connectTimeout });
  // Timers run before I/O, so a busy process first hears an answer that has already come.
  return socket.on('timeout', () => setImmediate(() => socket.destroy(new Error('connect timed out'))));
};
