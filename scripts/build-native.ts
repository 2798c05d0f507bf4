import { execFileSync } from 'node:child_process';
import { EXPO_CLI, EXPO_ENV } from './expo';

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

// The Hermes compiler has no binary for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') exportArguments.push('--no-bytecode');

execFileSync(process.execPath, [EXPO_CLI, 'export', ...exportArguments], {
  cwd: 'mobile',
  env: EXPO_ENV,
  stdio: 'inherit',
});
