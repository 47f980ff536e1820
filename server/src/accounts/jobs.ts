import {HOUR_MS} from '@physio/contract';
import type {Job} from '../platform/dueWork';
import {sendDueAccessMail} from './accessMail';
import {forgetExpiredCodes} from './emailCodes';

export const ACCOUNT_JOBS: Job[] = [
  {name: 'access mail', everyMs: 500, run: sendDueAccessMail},
  {name: 'expired e-mail codes', everyMs: HOUR_MS, run: forgetExpiredCodes},
];
