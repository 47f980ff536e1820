import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetMyProfileQuery, useListMyServicesQuery} from '@/api';
import {ErrorState, Page} from '@/components/kit';
import type {ScreenProps} from '@/navigation/routes';
import {QueryState} from '@/components/sync/QueryState';
import {ServiceEditor} from './components/ServiceEditor';
import {newValues, valuesOf} from './serviceForm';

export function ServiceFormScreen({
  route,
  navigation,
}: ScreenProps<'ServiceForm'>): ReactElement {
  const {t} = useTranslation(['services', 'sync']);
  const serviceId = route.params?.serviceId;
  const list = useListMyServicesQuery();
  const profile = useGetMyProfileQuery();
  const services = list.currentData;
  const modes = profile.currentData?.modes;
  const service = services?.find(({id}) => id === serviceId);
  const page = {
    title: t(serviceId ? 'form.edit' : 'form.new'),
    onBack: navigation.goBack,
  };

  if (services && modes && (service || !serviceId)) {
    const initial = service ? valuesOf(service) : newValues(services, modes);
    return (
      <ServiceEditor key={serviceId} {...{service, modes, initial}} {...page} />
    );
  }
  return (
    <Page {...page}>
      {!services && <QueryState query={list} />}
      {services && !modes && <QueryState query={profile} />}
      {services && modes && (
        <ErrorState
          title={t('sync:gone')}
          message={t('form.missing')}
          onRetry={() => void list.refetch()}
        />
      )}
    </Page>
  );
}
