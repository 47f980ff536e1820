// Gradle and Xcode run this before a release, which would otherwise fail only at launch.
import {readFileSync} from 'node:fs';
import process from 'node:process';

const file = process.argv[2] ?? new URL('../app.json', import.meta.url);
const {serverUrl} = JSON.parse(readFileSync(file, 'utf8'));

if (!serverUrl.trim().startsWith('https://')) {
  process.stderr.write(
    'error: Set serverUrl in app/app.json to an https:// address\n',
  );
  process.exitCode = 1;
}
