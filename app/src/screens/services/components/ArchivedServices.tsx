import type {Service} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Disclosure, GrowingList, ListRow} from '@/components';
import {useOneAtATime} from '@/hooks';
import {describeService} from '@/screens/specialist/describeService';
import {useSetArchived} from '../useSetArchived';

export function ArchivedServices({
  services,
}: {
  services: readonly Service[];
}): ReactElement | null {
  const {t} = useTranslation('services');
  const setArchived = useSetArchived();
  const [restoring, start] = useOneAtATime<string>();
  if (services.length === 0) return null;
  return (
    <Disclosure title={t('archived', {count: services.length})}>
      <GrowingList
        items={services}
        renderItem={service => (
          <ListRow
            key={service.id}
            label={service.name}
            detail={describeService(service)}
            trailing={
              <Button
                variant="tinted"
                label={t('restore.action')}
                aria-label={t('restore.summary', {name: service.name})}
                busy={restoring === service.id}
                onPress={() =>
                  void start(service.id, () => setArchived(service, false))
                }
              />
            }
          />
        )}
      />
    </Disclosure>
  );
}
