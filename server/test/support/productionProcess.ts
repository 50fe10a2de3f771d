import {spawn} from 'node:child_process';
import {once} from 'node:events';
import readline from 'node:readline';

/** Runs `command`, which starts the production entry point, and resolves once that listens on loopback. */
export async function startProductionProcess([command, ...commandArguments], cwd, settings) {
  const env = {...process.env, ...settings, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info'};
  const child = spawn(command, commandArguments, {cwd, env, stdio: ['ignore', 'pipe', 'inherit']});
  // Unlike 'exit', this event waits for the descendants that share stdout.
  const closed = once(child, 'close');

  const url = await new Promise((resolve, reject) => {
    readline.createInterface(child.stdout).on('line', line => {
      if (line.includes('Server started')) resolve(JSON.parse(line).url);
    });
    child.once('exit', exitCode =>
      reject(new Error(`${command} exited with code ${exitCode} before listening`)),
    );
  });

  return {
    url,
    /** Returns the exit code. */
    async stop() {
      child.kill();
      return (await closed)[0];
    },
  };
}
