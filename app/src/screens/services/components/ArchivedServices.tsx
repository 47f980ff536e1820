import type {Service} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Disclosure, ListRow, ShortList} from '@/components/kit';
import {useOneAtATime} from '@/hooks';
import {describeService} from '@/domain/specialist/describeService';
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
  const title = t('archived', {count: services.length});
  return (
    <Disclosure title={title}>
      <ShortList
        title={title}
        rows={{data: services}}
        renderRow={service => (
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
