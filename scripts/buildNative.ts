import { exportApp } from './exportApp.ts';

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
exportApp([
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  'dist-native',
  ...bytecodeArguments,
]);
