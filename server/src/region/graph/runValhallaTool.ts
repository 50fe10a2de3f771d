import {execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';
import {OperatorError} from '../../operatorError';

const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;
const REPORTED_OUTPUT_LENGTH = 400;

/** Runs one of the executables that the Valhalla package ships for this platform. */
export async function runValhallaTool(toolName: string, configPath: string, pbfPath: string): Promise<void> {
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const toolPath = path.join(packageDirectory, process.platform, process.arch, toolName);
  try {
    await promisify(execFile)(toolPath, ['--config', configPath, pbfPath], {
      maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    });
  } catch (cause) {
    const {code, signal, stderr = ''} = cause as {code?: number | string; signal?: string; stderr?: string};
    const output = stderr.slice(-REPORTED_OUTPUT_LENGTH).replace(/\s+/g, ' ');
    throw new OperatorError(`${toolName} failed (${String(signal ?? code)}): ${output}`, {cause});
  }
}
