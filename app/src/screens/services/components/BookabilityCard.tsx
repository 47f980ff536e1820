import type {Service} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetBookabilityQuery} from '@/api';
import {Banner, Button, Section} from '@/components/kit';
import {useAppNavigation} from '@/navigation/routes';
import {QueryState} from '@/components/sync/QueryState';
import {useObstacleFixes} from '@/hooks/services/useObstacleFixes';
import {useObstacleWords} from '@/hooks/services/useObstacleWords';
import {Step} from './Step';

/** What is still needed before patients can book, each with its fix. */
export function BookabilityCard({
  offered,
}: {
  offered: readonly Service[];
}): ReactElement {
  const {t} = useTranslation('services');
  const navigation = useAppNavigation();
  const query = useGetBookabilityQuery({});
  const [shortest] = [...offered].sort((a, b) => a.durationMin - b.durationMin);
  const fixes = useObstacleFixes(shortest?.id);
  const wordsFor = useObstacleWords();

  return (
    <QueryState query={query}>
      {({obstacles}) => {
        if (obstacles.length === 0) {
          const preview = {
            label: t('bookable.preview'),
            onPress: () => navigation.navigate('SlotPreview'),
          };
          return (
            <Banner
              tone="success"
              message={t('bookable.yes')}
              action={preview}
            />
          );
        }
        // The empty list above already asks for a service.
        const steps = obstacles.filter(obstacle => obstacle !== 'no_services');
        return (
          steps.length > 0 && (
            <Section title={t('bookable.title')}>
              {steps.map(obstacle => {
                const {fix, ...words} = wordsFor(obstacle);
                return (
                  <Step key={obstacle} {...words}>
                    <Button
                      variant="tinted"
                      label={fix}
                      onPress={fixes[obstacle]}
                    />
                  </Step>
                );
              })}
            </Section>
          )
        );
      }}
    </QueryState>
  );
}
