import 'tsx/cjs';
import { resolve } from 'node:path';
import { portcallConfig } from '../../app.config';

export default {
  ...portcallConfig('../..'),
  platforms: ['web'],
  plugins: [],
  // Expo resolves a relative favicon path against the working directory instead of this one.
  web: { favicon: resolve(__dirname, '../../assets/favicon.png') },
};
