import { execFileSync } from 'node:child_process';

interface Options {
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs Expo's command line without telemetry or any call to Expo's servers. */
export function expo(args: string[], { cwd, env }: Options = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
  });
}

export const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };
