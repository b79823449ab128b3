import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launch options for the system Chromium: `CHROMIUM_PATH` when set, else `chromium` on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
