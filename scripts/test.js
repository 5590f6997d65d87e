import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build } from './lib/buildSteps.js';
import { ROOT, succeeds } from './lib/run.js';

const REPORT = path.join(ROOT, '.cache/test-report.json');
const RUNNERS = [
  { command: 'npx vitest run --reporter=default --reporter=json --outputFile.json=.cache/test-report.json' },
  { command: 'npx jest --json --outputFile=../.cache/test-report.json', cwd: 'mobile' },
];

build();
// Imported only now, because it needs an installed package.
(await import('./lib/chromium.js')).ensureChromium();

const totals = { passed: 0, failed: 0, skipped: 0 };
for (const { command, cwd } of RUNNERS) {
  rmSync(REPORT, { force: true });
  const ranClean = succeeds(command, { cwd });
  const report = existsSync(REPORT) ? JSON.parse(readFileSync(REPORT, 'utf8')) : {};
  totals.passed += report.numPassedTests ?? 0;
  totals.skipped += report.numPendingTests ?? 0;
  // A file that cannot load fails no test of its own.
  totals.failed += ranClean ? 0 : report.numFailedTests || 1;
}

if (totals.skipped) console.log(`${totals.skipped} skipped: see docs/testing.md for what they need`);
console.log(`${totals.passed} passed, ${totals.failed} failed`);
process.exitCode = totals.failed ? 1 : 0;
