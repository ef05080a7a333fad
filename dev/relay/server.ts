import { once } from 'node:events';
import { WebSocketServer, type WebSocket } from 'ws';
import { errorText } from '../../src/core/async';
import { prepareHandlers, type Handlers } from './handlers';
import type { Call, Method, PageMessage, RelayMessage, RelayMode } from './protocol';

function serve(socket: WebSocket, handlers: Handlers) {
  const underWay = new Map<number, AbortController>();
  const send = (message: RelayMessage) => socket.send(JSON.stringify(message));

  async function answer<Name extends Method>({ id, method, argument }: Call<Name>) {
    const controller = new AbortController();
    underWay.set(id, controller);
    try {
      send({ id, result: await handlers[method](argument, controller.signal) });
    } catch (error) {
      send({ id, error: errorText(error) });
    }
    underWay.delete(id);
  }

  socket.on('message', (data) => {
    try {
      const message = JSON.parse(String(data)) as PageMessage;
      if ('abort' in message) underWay.get(message.abort)?.abort();
      else void answer(message);
    } catch {
      socket.close();
    }
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => underWay.forEach((controller) => controller.abort()));
}

/** Does for the dev page what a browser can't. It listens on loopback and serves that page's origin alone. */
export async function startRelay({
  mode,
  port,
  pagePort,
}: {
  mode: RelayMode;
  port: number;
  pagePort: number;
}) {
  const makeHandlers = await prepareHandlers(mode);
  const origins = [`http://localhost:${pagePort}`, `http://127.0.0.1:${pagePort}`];
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port,
    verifyClient: ({ origin }: { origin: string }) => origins.includes(origin),
  });
  server.on('connection', (socket) => serve(socket, makeHandlers()));
  await once(server, 'listening');
  return server;
}
