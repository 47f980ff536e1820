import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {z} from 'zod';
import type {Config} from '../platform/config';
import type {Db} from '../platform/database/schema';
import {describeThrown, OperatorError} from '../platform/errors';
import type {PaymentGateway} from '../platform/gateway';
import {createTestGateway} from './testGateway';

const method = z.instanceof(Function);
const gatewayModule = z.object({
  default: z.object({charge: method, refund: method, lookUp: method}),
});

export async function loadGateway(
  {mode, paymentGateway}: Config,
  db: Db,
): Promise<PaymentGateway | null> {
  if (mode === 'demo') return createTestGateway(db);
  if (!paymentGateway) return null;
  const module = (await import(
    pathToFileURL(path.resolve(paymentGateway)).href
  ).catch((error: unknown) => {
    throw new OperatorError(
      `PAYMENT_GATEWAY did not load: ${describeThrown(error)}`,
    );
  })) as {default: PaymentGateway};
  if (!gatewayModule.safeParse(module).success) {
    throw new OperatorError(
      'PAYMENT_GATEWAY must export, as its default, an object with charge, refund and lookUp',
    );
  }
  return module.default;
}
