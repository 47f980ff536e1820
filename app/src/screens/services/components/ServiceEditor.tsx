import {zodResolver} from '@hookform/resolvers/zod';
import type {Mode, Service} from '@physio/contract';
import Archive from 'lucide-react-native/icons/archive';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Banner,
  Card,
  ListRow,
  Page,
  useConfirm,
} from '@/components/kit';
import {announce, useLeaveGuard, useRefusal, useWrite} from '@/hooks';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {serviceForm, type ServiceValues} from '../serviceForm';
import {useSetArchived} from '../useSetArchived';
import {ServiceFields} from './ServiceFields';

interface Props {
  title: string;
  onBack: () => void;
  /** Undefined for a new one. */
  service: Service | undefined;
  initial: ServiceValues;
  modes: readonly Mode[];
}

export function ServiceEditor({
  service,
  initial,
  modes,
  ...page
}: Props): ReactElement {
  const {t} = useTranslation('services');
  const write = useWrite();
  const confirm = useConfirm();
  const setArchived = useSetArchived();
  const form = useForm({
    resolver: zodResolver(serviceForm),
    defaultValues: initial,
  });
  const {isDirty, isSubmitting} = form.formState;
  const refusal = useRefusal(form, path => path.replace('priceMinor', 'price'));
  const allowLeave = useLeaveGuard(isDirty);

  function leave(): void {
    allowLeave();
    page.onBack();
  }

  const save = form.handleSubmit(async body => {
    const note = {
      summary: t(service ? 'form.summaryEdit' : 'form.summaryNew', {
        name: body.name,
      }),
    };
    // The upgrade archived it for its price alone.
    const restored = service?.priceUnclear && {archived: false};
    const outcome = await (service
      ? write(
          'updateService',
          {params: {id: service.id}, body: {...body, ...restored}},
          note,
        )
      : write('createService', {body}, note));
    if (announce(outcome, {done: t('form.done'), onRefusal: refusal.show}))
      leave();
  });

  async function archive(target: Service): Promise<void> {
    const confirmed = await confirm({
      title: t('archive.title'),
      message: t('archive.message', {name: target.name}),
      confirmLabel: t('archive.confirm'),
      danger: true,
    });
    if (confirmed && (await setArchived(target, true))) leave();
  }

  return (
    <Page
      {...page}
      banner={
        <>
          <OfflineBanner />
          {refusal.message !== undefined && (
            <Banner tone="danger" message={refusal.message} />
          )}
        </>
      }
      footer={
        <ActionBar
          action={{
            label: t(service?.priceUnclear ? 'unclear.submit' : 'form.submit'),
            busy: isSubmitting,
            onPress: () => void save(),
          }}
        />
      }>
      {service?.priceUnclear && (
        <Banner
          tone="warning"
          message={t('unclear.form', {currency: service.currency})}
        />
      )}
      <ServiceFields control={form.control} modes={modes} />
      {service && <Banner message={t('form.bookedStay')} />}
      {service && !service.archived && (
        <Card padding="rows">
          <ListRow
            danger
            icon={Archive}
            label={t('archive.action')}
            onPress={() => void archive(service)}
          />
        </Card>
      )}
    </Page>
  );
}
