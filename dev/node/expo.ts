import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs Expo's CLI. Without these settings it sends telemetry, mDNS, DHCP and DNS packets. */
export const spawnExpo = (args: string[]) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });

export async function runExpo(args: string[]) {
  const [code] = await once(spawnExpo(args), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
