import {systemClock} from '@domain/time';
import {parseSettings, readEnvironment} from '../config';
import {openDatabase} from '../db/connect';
import {createLogger} from '../logger';
import {setTeamSubscription} from '../modules/teams/activation';
import {OperatorError, runMain} from '../operatorError';

const REVOKE_FLAG = '--revoke';

runMain(async () => {
  const commandArguments = process.argv.slice(2);
  const [memberEmail, ...otherArguments] = commandArguments.filter(argument => argument !== REVOKE_FLAG);
  if (!memberEmail?.includes('@') || otherArguments.length > 0)
    throw new OperatorError(
      `Usage: npm run activate:team --prefix server -- <member's e-mail> [${REVOKE_FLAG}]`,
    );

  const settings = parseSettings(readEnvironment(), ['DATABASE_URL']);
  const db = await openDatabase(settings.DATABASE_URL, createLogger('warn'));
  try {
    const isSubscribed = !commandArguments.includes(REVOKE_FLAG);
    const team = await setTeamSubscription({db, clock: systemClock}, memberEmail, isSubscribed);
    console.log(`Team ${JSON.stringify(team.name)} now has the state ${team.subscriptionState}.`);
  } finally {
    await db.close();
  }
});
