import type { NameResolver } from '../../src/services/nameResolver';
import { demoDevice } from '../plant/devices';

export const fixedNames: NameResolver = {
  async lookup(ip) {
    const name = (demoDevice(ip, false) ?? demoDevice(ip, true))?.name;
    return name ? { name, source: name.endsWith('.local') ? 'mdns' : 'reverseDns' } : null;
  },
};
