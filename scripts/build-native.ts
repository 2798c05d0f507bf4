import { execFileSync } from 'node:child_process';
import { EXPO_CLI, EXPO_ENV, HAS_HERMES_COMPILER } from './expo';

// Exports the production JavaScript for both phones. It needs neither Apple's nor Google's SDK.
const exportArguments = [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  'dist-native',
];

if (!HAS_HERMES_COMPILER) exportArguments.push('--no-bytecode');

execFileSync(process.execPath, [EXPO_CLI, 'export', ...exportArguments], {
  cwd: 'mobile',
  env: EXPO_ENV,
  stdio: 'inherit',
});
