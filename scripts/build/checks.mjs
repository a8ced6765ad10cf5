import { exec } from 'node:child_process';
import { ROOT } from './npm.mjs';

// These tools make much short-lived garbage, and collect it less often with more room.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const screenTests = phone => `test:together --workspace mobile -- --selectProjects ${phone}`;

/** Prints a script's output in one piece when it ends, and gives whether it passed. */
function run(script) {
  const started = Date.now();
  const options = { cwd: ROOT, env: { ...process.env, NODE_OPTIONS }, maxBuffer: Infinity };
  return new Promise(resolve =>
    exec(`npm run --silent ${script}`, options, (error, stdout, stderr) => {
      const seconds = Math.round((Date.now() - started) / 1000);
      console.log(`${stdout}${stderr}${error ? 'FAILED' : 'Passed'} in ${seconds} s: ${script}\n`);
      resolve(!error);
    })
  );
}

/** Runs every check of `npm test`, in four lanes side by side. A failure hides no other. */
export async function runChecks() {
  const failed = [];
  async function lane(...scripts) {
    for (const script of scripts) {
      if (!(await run(script))) {
        failed.push(script);
      }
    }
  }

  console.log('Running the checks side by side. Each prints its output when it ends.\n');
  const generated = lane('generate --workspace mobile');
  await Promise.all([
    lane('test --workspace backend'),
    generated.then(() => lane(screenTests('iOS'))),
    generated.then(() => lane(screenTests('Android'))),
    lane('format:check', 'lint', 'test --workspace core')
      .then(() => generated)
      .then(() => lane('lint:imports', 'typecheck')),
  ]);

  console.log(
    failed.map(script => `Failed: npm run ${script}`).join('\n') || 'Every check passed.'
  );
  process.exitCode = failed.length > 0 ? 1 : 0;
}
