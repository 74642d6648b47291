import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import type { Environment } from '@functions/core/settings';

import type { DevAddresses } from '../addresses';
import { PrerequisiteError } from '../stack/processes';
import { consultationService } from './consultations';
import { mailService } from './mail';
import { getFakeServiceSettings } from './server';

/** Mail and the partner stay local. Every other adapter uses `.env` or its real default address. */
export function getLiveSettings(addresses: DevAddresses): Environment {
  const { OPERATOR_EMAIL } = process.env;
  if (!OPERATOR_EMAIL) {
    throw new PrerequisiteError(
      'Set OPERATOR_EMAIL in .env: the providers require a contact address.',
    );
  }
  return {
    ...(existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {}),
    ...getFakeServiceSettings(addresses, [consultationService, mailService]),
    OPERATOR_EMAIL,
  };
}
