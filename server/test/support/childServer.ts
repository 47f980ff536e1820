// The real server in a process of its own, with a clock that its parent sets.
import {sql} from 'kysely';
import {buildApp} from '../../src/app';
import {jobsFor} from '../../src/jobs';
import {readConfig} from '../../src/platform/config';
import {drain} from '../../src/platform/dueWork';
import {listen} from '../../src/server';
import {addAdmin, TestClock} from './world';

const clock = new TestClock();
clock.set(process.env.CLOCK);
const app = await buildApp(readConfig('demo', process.env, 'dist'), clock);
const {ctx} = app;
const {url} = await listen(app);
const die = () => new Promise(() => process.kill(process.pid, 'SIGKILL'));

const commands = {
  setClock: time => clock.set(time),
  addAdmin: async () => (await addAdmin(ctx, url)).email,
  query: async text => (await sql.raw(text).execute(ctx.db)).rows,
  async runDueWork() {
    for (const job of jobsFor(ctx.config)) await drain(ctx, job);
  },
  dieAtGateway({method, moment}) {
    const real = ctx.gateway[method];
    ctx.gateway[method] = request =>
      moment === 'before' ? die() : real(request).then(die);
  },
};

process.on('message', async ({id, command, argument}) => {
  process.send({id, result: await commands[command](argument)});
});
process.on('disconnect', () => process.exit());
process.send({id: 'ready', result: url});
