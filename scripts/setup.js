import { build } from './lib/buildSteps.js';

build();
