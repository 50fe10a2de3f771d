// Runs an operator command: from its source in a development checkout, and from dist/ in production.
import fs from 'node:fs';

const [commandName] = process.argv.splice(2, 1);
const canRunSources = ['../node_modules/tsx', '../../domain'].every(relativePath =>
  fs.existsSync(new URL(relativePath, import.meta.url)),
);

if (canRunSources) {
  // Worker processes inherit execArgv.
  process.execArgv.push('--import', 'tsx');
  await import('tsx');
  await import(`../src/cli/${commandName}.ts`);
} else {
  await import(`../dist/cli/${commandName}.js`);
}
