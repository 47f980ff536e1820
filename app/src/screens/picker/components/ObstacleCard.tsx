import {limits, type Obstacle} from '@physio/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Icon, Text} from '@/components/kit';
import {useObstacleFixes} from '@/hooks/services/useObstacleFixes';

interface Props {
  obstacle: Obstacle;
  serviceId: string | undefined;
}

/** Why patients see no times, and the way to put it right. */
export function ObstacleCard({obstacle, serviceId}: Props): ReactElement {
  const {t} = useTranslation('search');
  const fixes = useObstacleFixes(serviceId);
  return (
    <Card className="flex-row gap-2.5">
      <Icon icon={TriangleAlert} color="warning" />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="strong">{t(`preview.obstacle.${obstacle}.title`)}</Text>
        <Text variant="detail">
          {t(`preview.obstacle.${obstacle}.message`, {
            days: limits.bookingHorizonDays,
          })}
        </Text>
        <Button
          variant="tinted"
          className="mt-2"
          label={t(`preview.obstacle.${obstacle}.fix`)}
          onPress={fixes[obstacle]}
        />
      </View>
    </Card>
  );
}
