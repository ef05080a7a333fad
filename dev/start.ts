import { parseArgs } from 'node:util';
import { errorText } from '../src/core/async';
import { spawnExpo } from './node/expo';
import { relayPort } from './relay/protocol';
import { startRelay } from './relay/server';

async function main() {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
  });
  const pagePort = Number(values.port);
  await startRelay({ mode: values.lan ? 'lan' : 'demo', port: relayPort(pagePort), pagePort });
  console.log(
    `Portcall on ${values.lan ? "this computer's real network" : 'the demo network'}: http://localhost:${pagePort}`,
  );

  const expo = spawnExpo(['start', 'dev/web', '--localhost', '--port', values.port]);
  expo.on('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

main().catch((error) => {
  console.error(
    `${errorText(error)}\nThe app takes two ports in a row. Choose others with: npm run dev -- --port 9000`,
  );
  process.exit(1);
});
