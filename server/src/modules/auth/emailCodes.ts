import {randomInt} from 'node:crypto';
import {EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MIN, type EmailCode} from '@domain/emailCode';
import {HOUR_MS, MINUTE_MS} from '@domain/time';
import type {Database} from '../../db/database';
import type {Dependencies} from '../../dependencies';
import {hashText} from '../../hash';
import {ApiError} from '../../http/apiError';
import {composeEmailCodeMail, getMailLink} from '../../mail/emailCodeMail';
import {consumeAttempt, limitFailures, type AttemptLimits} from './attemptLimits';
import {deleteEmailCodes, deleteEmailCodesExpiredBefore, hasEmailCode, insertEmailCode} from './repository';
import type {EmailCodeRequest} from './schemas';

const MAIL_LIMITS: AttemptLimits = {
  name: 'sendEmailCode',
  perSubject: 5,
  perIpAddress: 50,
  windowMs: HOUR_MS,
};
const CODE_LIMITS: AttemptLimits = {
  name: 'verifyEmailCode',
  perSubject: 5,
  perIpAddress: 100,
  windowMs: 15 * MINUTE_MS,
};

function hashEmailCode({email, code}: EmailCode) {
  return {emailHash: hashText(email), codeHash: hashText(`${email}:${code}`)};
}

function createInvalidCodeError(): ApiError {
  return new ApiError(422, 'invalid_code', 'code is incorrect, expired or already used');
}

/** Does not read the users table, so neither the response nor its timing can reveal a registered address. */
export async function sendEmailCode(
  dependencies: Dependencies,
  {email, purpose, locale}: EmailCodeRequest,
  ipAddress: string,
): Promise<void> {
  const {config, db, clock, mailer, logger} = dependencies;
  await consumeAttempt(dependencies, MAIL_LIMITS, {subject: email, ipAddress});

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const expiresAt = new Date(clock.getNow().getTime() + EMAIL_CODE_LIFETIME_MIN * MINUTE_MS);
  await insertEmailCode(db, hashEmailCode({email, code}), expiresAt);
  const link = getMailLink({purpose, email, code}, locale, config.PUBLIC_URL);
  await mailer
    .sendMail(composeEmailCodeMail({purpose, email, code}, locale, link))
    .catch((error: unknown) => {
      logger.warn({err: error}, 'The mail server did not accept a mail');
      throw new ApiError(503, 'mail_unavailable', 'The mail server did not accept the mail');
    });
}

/** Throws unless `emailCode` is valid. The code stays usable. */
export function verifyEmailCode(
  dependencies: Dependencies,
  emailCode: EmailCode,
  ipAddress: string,
): Promise<void> {
  const {db, clock} = dependencies;
  return limitFailures(dependencies, CODE_LIMITS, {subject: emailCode.email, ipAddress}, async () => {
    if (!(await hasEmailCode(db, hashEmailCode(emailCode), clock.getNow()))) throw createInvalidCodeError();
  });
}

/** Verifies `emailCode`, then deletes all codes of its address and calls `run` in one transaction. */
export async function redeemEmailCode<Result>(
  dependencies: Dependencies,
  emailCode: EmailCode,
  ipAddress: string,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  await verifyEmailCode(dependencies, emailCode, ipAddress);
  return dependencies.db.runTransaction(async transaction => {
    const deletedCount = await deleteEmailCodes(transaction, hashEmailCode(emailCode).emailHash);
    // A concurrent request has redeemed the code since the verification.
    if (deletedCount === 0) throw createInvalidCodeError();
    return run(transaction);
  });
}

export function deleteExpiredEmailCodes({db, clock}: Dependencies): Promise<void> {
  return deleteEmailCodesExpiredBefore(db, clock.getNow());
}
