import { createFunctions } from '@functions/createFunctions';

import { createDevDependencies } from './createDevDependencies';

export = createFunctions(createDevDependencies());
