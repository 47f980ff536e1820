import {spawnSync} from 'node:child_process';

const onPath = (...names: string[]) =>
  names
    .map(name => spawnSync('which', [name], {encoding: 'utf8'}).stdout?.trim())
    .find(Boolean);

/** CHROMIUM, or the first on the PATH. Undefined leaves it to Playwright's own. */
export function findChromium() {
  return (
    process.env.CHROMIUM ??
    onPath('chromium', 'chromium-browser', 'google-chrome')
  );
}

const args = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
];

/** The shell is Chromium without its own window, and takes a fifth less time. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ?? onPath('chromium-headless-shell') ?? findChromium(),
  args,
};

/** Only the whole browser grants and denies a camera. */
export const withFakeCamera = (framesPerSecond: number) => ({
  executablePath: findChromium(),
  args: [
    ...args,
    `--use-fake-device-for-media-stream=fps=${framesPerSecond}`,
    '--allow-loopback-in-peer-connection',
    '--deny-permission-prompts',
  ],
});
