// Runs the app's date, money and queue logic on Hermes and on Node, and compares the answers.
import {transformSync} from '@babel/core';
import {buildSync} from 'esbuild';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

// Hermes takes every clock change for one hour forward in summer, so Lord Howe Island would fail.
const ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Sydney',
];
const FLIGHTS = [
  ['Europe/London', 'Asia/Tokyo'],
  ['Asia/Tokyo', 'America/New_York'],
  // These differ only in summer, so Hermes sees no reason to reset by itself.
  ['Europe/London', 'Atlantic/Reykjavik'],
  ['America/Phoenix', 'America/Denver'],
];

const {HERMES} = process.env;
if (!HERMES) {
  console.error('Set HERMES to a hermes program that was built with Intl.');
  process.exit(1);
}

const here = name => path.join(import.meta.dirname, name);
const output = mkdtempSync(path.join(tmpdir(), 'physio-hermes-'));
let failures = 0;

/** One script, compiled by React Native's Babel preset as a phone's bundle is. */
function bundle(entry) {
  const standIns = [
    '@/lib/network',
    '@/lib/photos/store',
    '@react-native-async-storage/async-storage',
    'react-native-localize',
  ];
  const [{text}] = buildSync({
    entryPoints: [here(entry)],
    bundle: true,
    write: false,
    define: {'process.env.NODE_ENV': '"production"'},
    inject: [here('globals.js')],
    alias: {
      ...Object.fromEntries(standIns.map(name => [name, here('device.js')])),
      // The logic takes only its days from the kit, and the rest needs React Native.
      '@/components/kit': here('../../src/components/kit/days/days.ts'),
      '@/components/kit/days/days': here(
        '../../src/components/kit/days/days.ts',
      ),
    },
  }).outputFiles;
  return transformSync(text, {
    filename: here(entry),
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [
      [
        'module:@react-native/babel-preset',
        {enableBabelRuntime: false, unstable_transformProfile: 'hermes-stable'},
      ],
    ],
  }).code;
}

function run(program, code, settings, env) {
  const file = path.join(output, 'script.js');
  writeFileSync(
    file,
    `globalThis.settings = ${JSON.stringify(settings)};${code}`,
  );
  const options = program === HERMES ? ['-w', '-O'] : [];
  return execFileSync(program, [...options, file], {
    env: {...process.env, TZ: settings.zone, ...env},
    encoding: 'utf8',
  })
    .trim()
    .split('\n');
}

function compare(title, actual, expected) {
  const wrong = expected.flatMap((line, index) =>
    line === actual[index]
      ? []
      : `  Node:   ${line}\n  Hermes: ${actual[index]}`,
  );
  console.log(
    `${title}: ${expected.length - wrong.length} of ${expected.length} answers agree`,
  );
  for (const lines of wrong.slice(0, 5)) console.log(lines);
  failures += wrong.length;
}

function checkLogic() {
  const code = bundle('logic.js');
  for (const zone of ZONES)
    compare(
      zone,
      run(HERMES, code, {zone}),
      run(process.execPath, code, {zone}),
    );
}

/** Changing a running program's zone takes a preloaded library, and so Linux. */
function checkFlights() {
  const library = path.join(output, 'flight.so');
  execFileSync('cc', ['-shared', '-fPIC', '-o', library, here('flight.c')]);
  const code = bundle('flight.js');
  for (const [zone, destination] of FLIGHTS) {
    const fly = isNoticed =>
      run(
        HERMES,
        code,
        {zone, destination, isNoticed},
        {LD_PRELOAD: library, DESTINATION: destination},
      );
    const expected = run(process.execPath, code, {
      zone: destination,
      destination,
      isNoticed: true,
    });
    compare(`${zone} to ${destination}`, fly(true), expected);
    if (String(fly(false)) === String(expected)) {
      console.log(
        '  Hermes now notices the flight by itself, so this proves nothing.',
      );
      failures++;
    }
  }
}

try {
  checkLogic();
  if (process.platform === 'linux') checkFlights();
} finally {
  rmSync(output, {recursive: true, force: true});
}
process.exitCode = failures > 0 ? 1 : 0;
