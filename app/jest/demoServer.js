const {spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

/** The real demo, in a process and a folder of its own. */
exports.startDemo = async function startDemo() {
  const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'physio-'));
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/cli.ts', 'demo'],
    {
      cwd: path.join(__dirname, '../..'),
      env: {PATH: process.env.PATH, DATA_DIR, PORT: '0', LOG_LEVEL: 'error'},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(server, 'exit');
  const [greeting] = await Promise.race([
    once(server.stdout, 'data'),
    exited.then(() => Promise.reject(new Error('The demo did not start'))),
  ]);
  return {
    url: String(greeting).match(/http:\/\/[\d.:]+/)[0],
    async stop() {
      server.kill('SIGKILL');
      await exited;
      fs.rmSync(DATA_DIR, {recursive: true, force: true});
    },
  };
};
