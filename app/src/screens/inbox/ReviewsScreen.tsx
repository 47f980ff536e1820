import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '@/components/kit';
import {useMe} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {ReviewList} from '@/components/specialist/ReviewList';
import {OfflineBanner} from '@/components/sync/OfflineBanner';

/** A specialist's own reviews, as patients see them. */
export function ReviewsScreen({
  navigation,
}: ScreenProps<'Reviews'>): ReactElement {
  const {t} = useTranslation('inbox');
  const {id} = useMe();
  return (
    <Page
      scroll={false}
      title={t('reviews')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}>
      <ReviewList specialistId={id} />
    </Page>
  );
}
