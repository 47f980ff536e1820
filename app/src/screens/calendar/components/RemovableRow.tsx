import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, IconButton, Text, useConfirm} from '@/components/kit';
import {useOneAtATime} from '@/hooks';

interface Props {
  title: string;
  detail: string;
  removeLabel: string;
  /** Asked before removing. */
  question?: {title: string; message: string};
  onRemove: () => Promise<unknown>;
}

/** A block, time off or extra hours, in a list. */
export function RemovableRow({
  title,
  detail,
  removeLabel,
  question,
  onRemove,
}: Props): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [running, start] = useOneAtATime<'remove'>();

  async function remove(): Promise<void> {
    const asked = question && {
      ...question,
      confirmLabel: t('remove'),
      danger: true,
    };
    if (!asked || (await confirm(asked))) await start('remove', onRemove);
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
        disabled={running !== undefined}
        onPress={() => void remove()}
      />
    </Card>
  );
}
