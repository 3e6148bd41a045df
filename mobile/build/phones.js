import { expoExport } from './expoExport.js';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

expoExport('--platform', 'ios', '--platform', 'android', '--output-dir', '.cache/phones', ...bytecode);
