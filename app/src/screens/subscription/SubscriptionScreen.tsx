import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGetFeaturesQuery, useGetMyProfileQuery} from '@/api';
import {Badge, Card, Page, Text} from '@/components/kit';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {BillingActions} from './components/BillingActions';

const tones = {
  none: 'neutral',
  active: 'success',
  past_due: 'warning',
} as const;

export function SubscriptionScreen({
  navigation,
}: ScreenProps<'Subscription'>): ReactElement {
  const {t} = useTranslation('services');
  const profile = useGetMyProfileQuery();
  const features = useGetFeaturesQuery();
  return (
    <Page
      title={t('subscription.title')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}>
      <QueryState query={profile}>
        {({subscription: state}) => (
          <>
            <Card className="gap-2">
              <View className="flex-row flex-wrap items-center justify-between gap-2">
                <Text role="heading" aria-level={2} variant="heading">
                  {t('subscription.plan')}
                </Text>
                <Badge
                  tone={tones[state]}
                  label={t(`subscription.state.${state}`)}
                />
              </View>
              <Text>{t(`subscription.meaning.${state}`)}</Text>
            </Card>
            <QueryState query={features}>
              {({subscriptions}) => (
                <BillingActions seller={subscriptions} state={state} />
              )}
            </QueryState>
          </>
        )}
      </QueryState>
    </Page>
  );
}
