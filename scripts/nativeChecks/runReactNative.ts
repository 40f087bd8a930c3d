import { execFileSync } from 'node:child_process';

const CLI_PATH = 'node_modules/react-native/cli.js';

/** Throws with the command's output if its exit code is not 0. */
export function runReactNative(
  command: string,
  flags: Record<string, string>,
): void {
  const flagArguments = Object.entries(flags).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  execFileSync(process.execPath, [CLI_PATH, command, ...flagArguments], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
