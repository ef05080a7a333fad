import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:net';
import { expect, test, vi } from 'vitest';
import { nodeSockets } from '../../dev/node/sockets';
import { createTcpProber } from '../../src/core/scanning/tcpProber';

const ANDROID = 'failed to connect to /10.0.0.5 (port 502) from /10.0.0.200 (port 40112) after 800ms';
const probe = (connect, fields = {}, signal = new AbortController().signal) =>
  createTcpProber(connect).probe({ ip: '10.0.0.5', port: 502, waitMs: 5000, ...fields }, signal);
const fakeSocket = () => Object.assign(new EventEmitter(), { destroy: vi.fn() });

test.each([
  [ANDROID, 'timeout'],
  [`${ANDROID}: isConnected failed: ECONNREFUSED (Connection refused)`, 'closed'],
  [`${ANDROID}: isConnected failed: ECONNRESET (Connection reset by peer)`, 'open'],
  [`${ANDROID}: isConnected failed: EHOSTUNREACH (No route to host)`, 'unreachable'],
  [`${ANDROID}: connect failed: ENETUNREACH (Network is unreachable)`, 'noNetwork'],
  [`${ANDROID}: connect failed: EACCES (Permission denied)`, 'blocked', true],
  [`${ANDROID}: isConnected failed: ECONNABORTED (Software caused connection abort)`, 'unknown'],
  ['Binding socket to network 101 failed: EPERM (Operation not permitted)', 'noNetwork'],
  ['Interface lan unreachable', 'noNetwork'],
  ['socket failed: EMFILE (Too many open files)', 'outOfSockets'],
  ['Host unreachable', 'unreachable'],
  ['Socket disconnected before connect could be reported', 'open'],
  ['Connection refused', 'closed'],
  ['Attempt to connect to host timed out', 'timeout'],
  ['No route to host', 'unreachable', true],
  ['Host is down', 'unreachable'],
  ['Network is down', 'noNetwork'],
  ['No buffer space available', 'outOfSockets'],
  ['connect ECONNREFUSED 10.0.0.5:502', 'closed'],
  ['connect EHOSTUNREACH 10.0.0.5:502', 'unreachable'],
  ['', 'unknown'],
])('%j means %s', async (text, outcome, maybeDenied = false) => {
  const socket = fakeSocket();
  const reply = probe(() => socket);
  socket.emit('error', new Error(text));
  socket.emit('error', new Error('Connection refused'));
  expect(await reply).toMatchObject({ outcome, maybeDenied });
  expect(socket.destroy).toHaveBeenCalledOnce();
});

test.each([
  '8.8.8.8',
  '127.0.0.1',
  '010.0.0.1',
  '10.1',
  'plc.local',
  '',
  '::1',
  'fe80::1',
  '::ffff:10.0.0.1',
])('opens no socket to %j', async (ip) => {
  const connect = vi.fn();
  await expect(probe(connect, { ip })).rejects.toThrow('not a private');
  expect(connect).not.toHaveBeenCalled();
});

test('closes a socket that never reports, or whose probe is aborted', async () => {
  const [mute, aborted] = [fakeSocket(), fakeSocket()];
  const controller = new AbortController();
  const replies = [probe(() => mute, { waitMs: 1 }), probe(() => aborted, {}, controller.signal)];
  controller.abort();
  expect(aborted.destroy).toHaveBeenCalledOnce();
  expect(await Promise.all(replies)).toMatchObject([{ outcome: 'timeout' }, { outcome: 'timeout' }]);
  expect(mute.destroy).toHaveBeenCalledOnce();
});

test('on a real socket it sends nothing and closes by FIN', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  const toLoopback = (options) => nodeSockets({ ...options, host: '127.0.0.1', port });

  const reply = probe(toLoopback);
  const [peer] = await once(server, 'connection');
  await once(peer.resume(), 'end');
  expect(peer.bytesRead).toBe(0);
  expect((await reply).outcome).toBe('open');

  await once(server.close(), 'close');
  expect((await probe(toLoopback)).outcome).toBe('closed');
});
