// Builds what the package ships, for `npm pack` and for an install from git.
import {existsSync} from 'node:fs';
import {install, run} from './run.js';

if (!existsSync('node_modules/esbuild')) install();
run('npm', ['run', '--silent', 'build'], {npm_config_global: 'false'});
