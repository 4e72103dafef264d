import { spawnSync } from 'node:child_process';
import { ensureChromium } from './lib/chromium';
import { ensureCouchDb } from './lib/couchdb';

const SUITES = [
  ['Lint', 'npm run lint'],
  ['Format', 'npx prettier --check .'],
  ['Types', 'npm run typecheck'],
  ['Unit, component and prebuild tests', 'npx jest'],
  [
    'iOS and Android bundles',
    'npx expo export -p ios -p android --no-bytecode --output-dir .cache/bundles',
  ],
  ['Web build', 'npm run build:web'],
  ['Browser tests', 'npx playwright test'],
] as const;

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

ensureChromium();
ensureCouchDb();

const failed = SUITES.filter(([name, command]) => {
  console.log(`\n== ${name}`);
  return (
    spawnSync(command, { shell: true, stdio: 'inherit', env }).status !== 0
  );
});

for (const [name] of failed) console.error(`FAILED: ${name}`);
console.log(
  `\nSuites: ${SUITES.length - failed.length} passed, ${failed.length} failed`
);
process.exitCode = failed.length > 0 ? 1 : 0;
