import 'tsx/cjs';
import { resolve } from 'node:path';
import { portcallConfig } from '../../app.config';

// Expo resolves a relative favicon path against the working directory, so the root must be absolute.
const repositoryRoot = resolve(__dirname, '../..');

export default { ...portcallConfig(repositoryRoot), platforms: ['web'], plugins: [] };
