import {spawnSync} from 'node:child_process';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM, or the first on the PATH. Undefined leaves it to Playwright's own. */
export function findChromium() {
  return (
    process.env.CHROMIUM ??
    NAMES.map(name =>
      spawnSync('which', [name], {encoding: 'utf8'}).stdout?.trim(),
    ).find(Boolean)
  );
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
  ],
};
