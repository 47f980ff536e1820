import {serviceInput, type Mode, type Service} from '@physio/contract';
import {z} from 'zod';
import {parsePrice, priceToText} from '@/i18n/parsePrice';
import {deviceCurrency} from '@/lib/locale';

const USUAL_DURATION_MIN = 45;

const typedService = serviceInput
  .omit({clientId: true, priceMinor: true})
  .extend({
    durationMin: z
      .string()
      .transform(Number)
      .pipe(serviceInput.shape.durationMin),
    price: z.string(),
  });

/** The contract's service, with its numbers as they are typed. */
export const serviceForm = typedService
  .superRefine(
    ({price, currency}, context) => {
      const parsed = parsePrice(price, currency);
      if (!parsed.ok)
        context.addIssue({
          code: 'custom',
          path: ['price'],
          message: parsed.message,
        });
    },
    // Also while other fields are wrong, so that all errors show at once.
    {when: ({issues}) => !issues.some(issue => issue.path?.[0] === 'currency')},
  )
  .transform(({price, ...service}) => {
    const parsed = parsePrice(price, service.currency);
    return parsed.ok ? {...service, priceMinor: parsed.minor} : z.NEVER;
  });

export type ServiceValues = z.input<typeof serviceForm>;

export function valuesOf(service: Service): ServiceValues {
  const {name, mode, durationMin, priceMinor, currency, audience} = service;
  return {
    audience,
    name,
    mode,
    currency,
    durationMin: String(durationMin),
    // A figure in doubt might be a hundredth of the price, and would be saved unseen.
    price: service.priceUnclear ? '' : priceToText(priceMinor, currency),
  };
}

/** A new service takes the currency of the specialist's others, or else the device's. */
export function newValues(
  others: readonly Service[],
  modes: readonly Mode[],
): ServiceValues {
  const model = others.find(service => !service.archived) ?? others[0];
  return {
    name: '',
    audience: 'anyone',
    mode: modes[0] ?? 'in_person',
    durationMin: String(USUAL_DURATION_MIN),
    price: '',
    currency: model?.currency ?? deviceCurrency(),
  };
}
