import { once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { startRelay } from '../../dev/relay/server';

const server = await startRelay({ mode: 'demo', port: 0, pagePort: 8081 });
const connect = (origin) => new WebSocket(`ws://127.0.0.1:${server.address().port}`, { origin });
afterAll(() => server.close());

test('listens on loopback only', () => expect(server.address().address).toBe('127.0.0.1'));

test.each(['http://localhost:9000', 'http://localhost.example:8081', undefined])(
  'refuses the origin %s',
  async (origin) => {
    await expect(once(connect(origin), 'open')).rejects.toThrow('401');
  },
);

test.each([
  ['192.168.1.10', 502, { result: { outcome: 'open' } }],
  ['192.168.1.21', 502, { result: { outcome: 'closed' } }],
  ['127.0.0.1', 502, { error: expect.stringContaining('not a private') }],
])('probes %s:%i in the demo plant', async (ip, port, expected) => {
  const socket = connect('http://localhost:8081');
  await once(socket, 'open');
  socket.send(JSON.stringify({ id: 1, method: 'probe', argument: { ip, port, waitMs: 3000 } }));
  const [reply] = await once(socket, 'message');
  socket.close();
  expect(JSON.parse(reply)).toMatchObject(expected);
});
