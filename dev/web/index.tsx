import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { errorText } from '../../src/core/async';
import { browserServices } from './browserServices';
import { DemoPanel } from './DemoPanel';
import { readDemoState } from './demoState';
import './frame.css';
import { connectRelay } from './relayClient';

async function main() {
  const relay = await connectRelay();
  const hello = await relay('hello', null);
  await relay('setConditions', readDemoState());
  const services = browserServices(relay, hello);
  registerRootComponent(() => (
    <>
      <DemoPanel mode={hello.mode} relay={relay} openSql={services.openSql} />
      <App services={services} />
    </>
  ));
}

main().catch((error) => document.body.prepend(errorText(error)));
