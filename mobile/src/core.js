import * as device from './device/index.js';
import { createCore } from './runtime/createCore.js';

export const core = createCore(device);
