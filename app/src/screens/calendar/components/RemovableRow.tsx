import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card, IconButton, Text} from '@/components';

interface Props {
  title: string;
  detail: string;
  removeLabel: string;
  onRemove: () => Promise<unknown>;
}

/** A block, time off or extra hours, in a list. */
export function RemovableRow({
  title,
  detail,
  removeLabel,
  onRemove,
}: Props): ReactElement {
  const [removing, setRemoving] = useState(false);

  function remove(): void {
    setRemoving(true);
    void onRemove().finally(() => setRemoving(false));
  }

  return (
    <Card
      surface="well"
      padding="none"
      className="flex-row items-center py-2.5 pl-3.5 pr-1">
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{detail}</Text>
      </View>
      <IconButton
        variant="plain"
        color="muted"
        icon={Trash}
        label={removeLabel}
        disabled={removing}
        onPress={remove}
      />
    </Card>
  );
}
