import 'tsx/cjs';
import { portcallConfig } from '../../app.config';

export default { ...portcallConfig('../..'), platforms: ['web'], plugins: [] };
