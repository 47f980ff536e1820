// Runs every step of a phone build that needs neither Xcode nor the Android SDK.
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import path from 'node:path';
import process from 'node:process';

const PLATFORMS = ['android', 'ios'];
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const app = path.dirname(import.meta.dirname);
const output = mkdtempSync(path.join(tmpdir(), 'physio-native-'));

function packageFile(name, ...parts) {
  const folder = require.resolve
    .paths(name)
    .map(modules => path.join(modules, name))
    .find(existsSync);
  if (!folder) throw new Error(`${name} is not installed`);
  return path.join(folder, ...parts);
}

function run(file, args) {
  return execFileSync(file, args, {
    cwd: app,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function reactNative(...args) {
  return run(process.execPath, [
    packageFile('react-native', 'cli.js'),
    ...args,
  ]);
}

function report(line) {
  process.stdout.write(`${line}\n`);
}

/** The app's libraries that React Native generates native glue for. */
function codegenLibraries() {
  const manifest = file => JSON.parse(readFileSync(file, 'utf8'));
  return Object.keys(manifest(path.join(app, 'package.json')).dependencies)
    .filter(name => name !== 'react-native')
    .filter(name => manifest(packageFile(name, 'package.json')).codegenConfig);
}

function checkAutolinking(platform) {
  const {project, dependencies} = JSON.parse(reactNative('config'));
  if (!project[platform]) throw new Error(`No ${platform} project was found`);
  const linked = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
  const missing = codegenLibraries().filter(name => !linked.includes(name));
  if (missing.length > 0) {
    throw new Error(`Not linked on ${platform}: ${missing.join(', ')}`);
  }
  report(`${platform}: ${linked.length} libraries autolink`);
}

function checkCodegen(platform) {
  const folder = path.join(output, `codegen-${platform}`);
  reactNative('codegen', '--platform', platform, '--outputPath', folder);
  const headers = readdirSync(folder, {recursive: true}).filter(file =>
    file.endsWith('.h'),
  );
  if (headers.length === 0) throw new Error(`No ${platform} code generated`);
  report(`${platform}: codegen wrote ${headers.length} headers`);
}

function checkBundle(platform) {
  const bundle = path.join(output, `${platform}.bundle`);
  const bytecode = `${bundle}.hbc`;
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${path.join(output, `assets-${platform}`)}`,
  );
  const hermesc = packageFile(
    'hermes-compiler',
    'hermesc',
    HERMESC[process.platform],
  );
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  report(`${platform}: release bundle compiles to ${megabytes} MB of bytecode`);
}

try {
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkCodegen(platform);
    checkBundle(platform);
  }
} catch (error) {
  process.stderr.write(`${error.stdout ?? ''}${error.message}\n`);
  process.exitCode = 1;
} finally {
  rmSync(output, {recursive: true, force: true});
}
