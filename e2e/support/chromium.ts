import { execFileSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

/** Uses CHROMIUM_PATH, or `chromium` on PATH. Name resolution is limited to loopback. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-quic',
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
