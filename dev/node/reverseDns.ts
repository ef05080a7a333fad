import { reverse } from 'node:dns/promises';
import type { NameResolver } from '../../src/services/nameResolver';

export const reverseDns: NameResolver = {
  async lookup(ip) {
    const [name] = await reverse(ip).catch(() => []);
    return name ? { name, source: 'reverseDns' } : null;
  },
};
