import type {Obstacle} from '@physio/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, Card, Icon, Text} from '@/components/kit';
import {useObstacleFixes} from '@/hooks/services/useObstacleFixes';
import {useObstacleWords} from '@/hooks/services/useObstacleWords';

interface Props {
  obstacle: Obstacle;
  serviceId: string | undefined;
}

/** Why patients see no times, and the way to put it right. */
export function ObstacleCard({obstacle, serviceId}: Props): ReactElement {
  const {title, message, fix} = useObstacleWords()(obstacle);
  const fixes = useObstacleFixes(serviceId);
  return (
    <Card className="flex-row gap-2.5">
      <Icon icon={TriangleAlert} color="warning" />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{message}</Text>
        <Button
          variant="tinted"
          className="mt-2"
          label={fix}
          onPress={fixes[obstacle]}
        />
      </View>
    </Card>
  );
}
