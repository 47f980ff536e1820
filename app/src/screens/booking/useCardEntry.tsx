import {zodResolver} from '@hookform/resolvers/zod';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useGetFeaturesQuery} from '@/api';
import {EmptyState, showToast} from '@/components/kit';
import {testCardToken} from '@/lib/cards/testCards';
import {cardVendor, type Charge} from '@/lib/cards/vendor';
import {QueryState} from '@/components/sync/QueryState';
import {TestCardFields} from './components/TestCardFields';

interface CardEntry {
  view: ReactElement | null;
  /** Missing while this build has no way to take a card. */
  getToken?: (charge: Charge) => Promise<string | null>;
}

/** The way in which a card becomes a token on this server. */
export function useCardEntry(): CardEntry {
  const {t} = useTranslation('booking');
  const features = useGetFeaturesQuery();
  const form = useForm({
    defaultValues: {number: ''},
    resolver: zodResolver(
      z.object({
        number: z.string().refine(testCardToken, t('pay.notTestCard')),
      }),
    ),
  });
  const payments = features.currentData?.payments;
  const vendor = cardVendor();

  if (!payments) return {view: <QueryState query={features} />};
  if (payments === 'test_cards')
    return {
      view: <TestCardFields control={form.control} />,
      async getToken() {
        let token: string | null = null;
        await form.handleSubmit(({number}) => {
          token = testCardToken(number);
        })();
        return token;
      },
    };
  if (payments === 'gateway' && vendor)
    return {
      view: null,
      getToken: charge =>
        vendor.requestToken(charge).catch(() => {
          showToast(t('pay.vendorFailed'), 'danger');
          return null;
        }),
    };
  return {
    view: (
      <EmptyState
        icon={CreditCard}
        title={t('pay.noCards.title')}
        message={t('pay.noCards.message')}
      />
    ),
  };
}
