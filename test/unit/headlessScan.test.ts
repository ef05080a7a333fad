import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { readOptions } from '../../dev/scan/options';

// Always a dry run: anything else would reach the network.
const dryRun = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'dev/scan/main.ts', '--dry-run', ...args], {
    encoding: 'utf8',
  });

test('a dry run prints what would be checked', () => {
  const { stdout, status } = dryRun('192.168.1.77/24', '--exclude', '192.168.1.1-4');
  expect(JSON.parse(stdout)).toEqual({
    kind: 'ipv4Cidr',
    totalHosts: 250,
    first: '192.168.1.5',
    last: '192.168.1.254',
  });
  expect(status).toBe(0);
});

test("a refused target exits 2 with the app's own message", () => {
  expect(dryRun('127.0.0.1')).toMatchObject({
    status: 2,
    stdout: '',
    stderr: 'Only private or local addresses can be checked.\n',
  });
});

test.each([
  ['10.0.0.1 --timeout 100', '--timeout: Enter a whole number from 200 to 3000.'],
  ['10.0.0.1 --ports 502,0', '--ports 0: Enter a whole number from 1 to 65535.'],
  ['10.0.0.1 --exclude 10.0.0', '--exclude: 10.0.0: The address is incomplete.'],
  ['--resume --db a.db --exclude 10.0.0.1', 'nothing else'],
])('%s is refused', (line, message) => expect(() => readOptions(line.split(' '))).toThrow(message));
