import type {Appointment} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {ActionBar, Page, type ButtonProps} from '@/components/kit';
import type {QueryResult} from '@/hooks';
import {useAppNavigation} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';

interface Props {
  title: string;
  query: QueryResult<Appointment>;
  offlineMessage?: string;
  /** Stays in view while the page scrolls. */
  notice?: ReactNode;
  action?: ButtonProps;
  children: (appointment: Appointment) => ReactNode;
}

/** A page about one appointment, with its loading, error and offline states. */
export function AppointmentPage({
  title,
  query,
  offlineMessage,
  notice,
  action,
  children,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page
      title={title}
      onBack={() => navigation.goBack()}
      onRefresh={query.refetch}
      banner={notice ?? <OfflineBanner message={offlineMessage} />}
      footer={action && <ActionBar action={action} />}>
      <QueryState query={query}>{children}</QueryState>
    </Page>
  );
}
