import type {Context} from './context';
import {checkHealth} from './database/health';
import type {Route} from './http/router';

export function platformRoutes(route: Route, ctx: Context): void {
  route('health', async () => {
    await checkHealth(ctx.db);
    return {status: 'ok' as const};
  });

  route('getFeatures', async () => ({
    ...(ctx.config.mode === 'demo'
      ? ({payments: 'test_cards', subscriptions: 'local'} as const)
      : ({
          payments: ctx.gateway ? 'gateway' : 'at_visit',
          subscriptions: 'by_admin',
        } as const)),
    signInLinks: ctx.sendMail !== null,
    contact: ctx.config.contact,
  }));
}
