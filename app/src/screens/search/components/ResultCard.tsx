import type {SearchResult} from '@physio/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Divider, Text, Touchable} from '@/components/kit';
import {formatDistance, formatPrice} from '@/i18n/format';
import {SpecialistSummary} from '@/components/specialist/SpecialistSummary';
import {describeService} from '@/domain/specialist/describeService';
import {formatSoon} from '../formatSoon';

interface Props {
  result: SearchResult;
  today: string;
  /** False when a saved result's time has passed or no longer suits. */
  timeHolds: boolean;
  onOpen: (result: SearchResult) => void;
  onBook: (specialistId: string, serviceId: string, start: string) => void;
}

export const ResultCard = memo(function ResultCard({
  result,
  today,
  timeHolds,
  onOpen,
  onBook,
}: Props): ReactElement {
  const {t} = useTranslation('search');
  const {earliestSlot: start, earliestService: service} = result;
  const {fromPrice, distanceKm} = result;
  const offer = start && service && timeHolds ? {start, service} : null;
  const lowest =
    fromPrice &&
    fromPrice.priceMinor !== offer?.service.priceMinor &&
    t('results.from', {
      price: formatPrice(fromPrice.priceMinor, fromPrice.currency),
    });
  const away =
    distanceKm !== null &&
    t('results.away', {distance: formatDistance(distanceKm)});
  const facts =
    lowest && away ? t('pair', {first: lowest, second: away}) : lowest || away;

  return (
    <Card role="group" aria-label={result.displayName} className="gap-2.5">
      <Touchable onPress={() => onOpen(result)}>
        <SpecialistSummary specialist={result} nameVariant="strong">
          {facts ? <Text variant="detail">{facts}</Text> : null}
        </SpecialistSummary>
      </Touchable>
      <Divider />
      {offer ? (
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="min-w-36 flex-[100]">
            <Text variant="detail" color="ink" numberOfLines={2}>
              {offer.service.name}
            </Text>
            <Text variant="label">{describeService(offer.service)}</Text>
          </View>
          <Button
            variant="tinted"
            className="grow"
            label={formatSoon(offer.start, today)}
            aria-label={t('results.book', {
              time: formatSoon(offer.start, today),
              name: result.displayName,
            })}
            onPress={() => onBook(result.id, offer.service.id, offer.start)}
          />
        </View>
      ) : (
        <Text variant="detail">
          {t(start ? 'results.seeProfile' : 'results.noTime')}
        </Text>
      )}
    </Card>
  );
});
