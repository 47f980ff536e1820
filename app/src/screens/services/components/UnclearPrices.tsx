import type {Service} from '@physio/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow, Section} from '@/components/kit';
import {formatDuration, joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';

/** The services that the upgrade from 0.1.0 archived until their price is entered again. It shows no figure. */
export function UnclearPrices({
  services,
}: {
  services: readonly Service[];
}): ReactElement | null {
  const {t} = useTranslation('services');
  const navigation = useAppNavigation();
  if (services.length === 0) return null;
  return (
    <Section
      title={t('unclear.title', {count: services.length})}
      note={t('unclear.note')}>
      <View className="-my-2">
        {services.map(({id, name, durationMin}) => (
          <ListRow
            key={id}
            icon={TriangleAlert}
            label={name}
            detail={joinParts(formatDuration(durationMin), t('unclear.row'))}
            onPress={() => navigation.navigate('ServiceForm', {serviceId: id})}
          />
        ))}
      </View>
    </Section>
  );
}
