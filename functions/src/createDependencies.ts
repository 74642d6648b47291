import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { FunctionDependencies } from './core/context';
import type { Environment } from './core/settings';
import { createBirdNetClassifier } from './providers/birdnet/birdNetClassifier';
import { createSmtpMailer } from './providers/mail/smtpMailer';
import { createOpenAiChatModel } from './providers/model/openAiChatModel';

/** Builds the production adapters. Each reads its settings when it is called, not at load time. */
export function createDependencies(
  app: App,
  getEnvironment: () => Environment,
): FunctionDependencies {
  // Most functions never use Cloud Storage, and its client is slow to load.
  const loadBucket = async () => (await import('firebase-admin/storage')).getStorage(app).bucket();

  async function readObject(objectKey: string): Promise<Buffer> {
    const [bytes] = await (await loadBucket()).file(objectKey).download();
    return bytes;
  }

  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    loadBucket,
    mailer: createSmtpMailer(getEnvironment),
    chatModel: createOpenAiChatModel(getEnvironment),
    birdClassifier: createBirdNetClassifier(getEnvironment, readObject),
    getEnvironment,
    getNowMs: Date.now,
  };
}
