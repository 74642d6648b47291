import { randomBytes } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createDevDependencies } from './createDevDependencies';

/** Returns a database of its own on the emulator, for results that depend on every user. */
export function createEmptyProject() {
  const projectId = `demo-${randomBytes(6).toString('hex')}`;
  const { credential } = createDevDependencies().auth.app.options;
  return {
    projectId,
    firestore: getFirestore(initializeApp({ projectId, credential }, projectId)),
  };
}
