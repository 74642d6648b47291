import { createFieldReportContract } from '@domain/report/reportContract';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { createFieldReport } from './createFieldReport';

export const REPORT_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(createFieldReportContract, createFieldReport, {
    memory: '1GiB',
    concurrency: 1,
  }),
];
