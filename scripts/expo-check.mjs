// What the checks on Expo's output share.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const require = createRequire(import.meta.url);
const EXPO_PACKAGE = require.resolve('expo/package.json');

/**
 * Runs one of the expo package's commands offline, and returns its output.
 * @param {'expo' | 'expo-modules-autolinking'} command
 * @param {string[]} args
 * @param {string} cwd
 * @returns {string}
 */
export function runOffline(command, args, cwd = ROOT) {
  const program = path.join(
    path.dirname(EXPO_PACKAGE),
    require(EXPO_PACKAGE).bin[command]
  );
  const { status, stdout, stderr, error } = spawnSync(
    process.execPath,
    [program, ...args],
    {
      cwd,
      encoding: 'utf8',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1'
      }
    }
  );
  if (status !== 0) {
    throw new Error(
      `${command} ${args[0]} failed:\n${error ?? stdout + stderr}`
    );
  }
  return stdout;
}

/**
 * Runs a check with a temporary folder. Any problem fails the process.
 * @param {string} title
 * @param {(folder: string) => Promise<string[]> | string[]} findProblems
 * @returns {Promise<void>}
 */
export async function runCheck(title, findProblems) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'chalkmile-'));
  try {
    const problems = await findProblems(folder);
    if (problems.length > 0) {
      throw new Error(problems.map(problem => `- ${problem}`).join('\n'));
    }
    console.log(`${title}: passed`);
  } catch (error) {
    console.error(`${title}: failed\n${error.message}`);
    process.exitCode = 1;
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
