import {
  relayPort,
  type Method,
  type PageMessage,
  type RelayCalls,
  type RelayMessage,
} from '../relay/protocol';

export type Relay = <Name extends Method>(
  method: Name,
  argument: RelayCalls[Name][0],
  signal?: AbortSignal,
) => Promise<RelayCalls[Name][1]>;

const GONE = 'The dev relay has stopped. Start it again, then reload this page.';

/** Never reconnects: the next relay could be on the real network, while the page still says "Demo network". */
export async function connectRelay(): Promise<Relay> {
  const socket = new WebSocket(`ws://127.0.0.1:${relayPort(Number(location.port))}`);
  const waiting = new Map<number, (message: RelayMessage) => void>();
  const send = (message: PageMessage) => socket.send(JSON.stringify(message));
  let lastId = 0;

  socket.onmessage = ({ data }) => {
    const message = JSON.parse(data) as RelayMessage;
    waiting.get(message.id)?.(message);
  };
  socket.onclose = () => waiting.forEach((settle, id) => settle({ id, error: GONE }));
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onerror = () => reject(new Error(GONE));
  });

  return (method, argument, signal) =>
    new Promise((resolve, reject) => {
      if (socket.readyState !== WebSocket.OPEN) throw new Error(GONE);
      const id = ++lastId;
      waiting.set(id, (message) => {
        waiting.delete(id);
        if ('error' in message) reject(new Error(message.error));
        else resolve(message.result as RelayCalls[typeof method][1]);
      });
      signal?.addEventListener('abort', () => send({ abort: id }));
      send({ id, method, argument });
    });
}
