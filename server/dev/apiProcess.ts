import {fork} from 'node:child_process';
import {once} from 'node:events';
import {SERVER_DIRECTORY} from '../src/paths';

export interface ApiProcess {
  url: string;
  exited: Promise<unknown>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts the server's dev entry point, and resolves once it listens. */
export async function startApiProcess(settings: Record<string, string> = {}): Promise<ApiProcess> {
  const child = fork('dev/main.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: {...process.env, ...settings},
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode =>
      reject(new Error(`The server exited with code ${exitCode} before listening`)),
    );
  });

  return {
    url,
    exited,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}
