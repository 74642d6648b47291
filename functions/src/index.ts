import { initializeApp } from 'firebase-admin/app';

import { createDependencies } from './createDependencies';
import { createFunctions } from './createFunctions';

export = createFunctions(createDependencies(initializeApp(), () => process.env));
