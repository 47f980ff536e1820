import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListMyServicesQuery} from '@/api';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Page,
  type ButtonProps,
} from '@/components/kit';
import {BookingLinkRow} from '@/components/specialist/BookingLinkRow';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {describeService} from '@/domain/specialist/describeService';
import {joinParts} from '@/i18n/format';
import type {ScreenProps} from '@/navigation/routes';
import {ArchivedServices} from './components/ArchivedServices';
import {BookabilityCard} from './components/BookabilityCard';
import {UnclearPrices} from './components/UnclearPrices';

const SERVICE_WRITES = ['createService', 'updateService'] as const;

export function ServicesScreen({
  navigation,
}: ScreenProps<'Services'>): ReactElement {
  const {t} = useTranslation('services');
  const query = useListMyServicesQuery();
  const services = query.currentData ?? [];
  const offered = services.filter(service => !service.archived);
  const add: ButtonProps = {
    variant: 'filled',
    icon: Plus,
    label: t('add'),
    onPress: () => navigation.navigate('ServiceForm'),
  };

  return (
    <Page
      title={t('title')}
      banner={<OfflineBanner />}
      onRefresh={query.refetch}>
      <WaitingWrites names={SERVICE_WRITES} />
      <QueryState query={query}>
        {() => (
          <>
            <UnclearPrices
              services={services.filter(service => service.priceUnclear)}
            />
            {offered.length === 0 ? (
              <EmptyState
                icon={Tag}
                title={t('empty.title')}
                message={t('empty.message')}
                action={add}
              />
            ) : (
              <Card role="region" aria-label={t('offered')} padding="rows">
                {offered.map(service => (
                  <ListRow
                    key={service.id}
                    label={service.name}
                    detail={joinParts(
                      describeService(service),
                      service.audience !== 'anyone' &&
                        t(`audience.${service.audience}`),
                    )}
                    onPress={() =>
                      navigation.navigate('ServiceForm', {
                        serviceId: service.id,
                      })
                    }
                  />
                ))}
                <Button {...add} className="mb-2.5 mt-2" />
              </Card>
            )}
            <BookabilityCard offered={offered} />
            <BookingLinkRow />
            <ArchivedServices
              services={services.filter(
                service => service.archived && !service.priceUnclear,
              )}
            />
          </>
        )}
      </QueryState>
    </Page>
  );
}
