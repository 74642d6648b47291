import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Storage } from 'firebase-admin/storage';

import type { User } from '@domain/accounts/user';

import type { BirdClassifier } from '../providers/birdnet/birdClassifier';
import type { Mailer } from '../providers/mail/smtpMailer';
import type { ChatModel } from '../providers/model/chatModel';
import type { Environment } from './settings';

/** Everything that differs between production, development and tests. */
export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  loadBucket: () => Promise<ReturnType<Storage['bucket']>>;
  mailer: Mailer;
  chatModel: ChatModel;
  birdClassifier: BirdClassifier;
  getEnvironment: () => Environment;
  getNowMs: () => number;
}

/** The context of a caller whose e-mail address is verified. */
export interface AccountContext extends FunctionDependencies {
  userId: string;
}

/** The context of a verified caller who has a profile. */
export interface UserContext extends AccountContext {
  /** Read before the handler runs; a transaction must read the document again. */
  user: User;
}
