import { createDependencies } from './createDependencies';
import { createFunctions } from './createFunctions';

// Firebase deploys each property of `module.exports` under its name.
export = createFunctions(createDependencies());
