import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {Icon, IconButton, Sheet, Text, Touchable} from '@/components/kit';

export interface PhotoTileProps {
  number: number;
  /** Undefined until the picture has been fetched. */
  uri: string | undefined;
  /** Why the server does not have it, or still has it. */
  state?: 'sending' | 'waiting' | 'failed' | 'removing';
  onRetry?: () => void;
  onRemove?: () => void;
}

/** A thumbnail that opens large. */
export function PhotoTile({
  number,
  uri,
  state,
  onRetry,
  onRemove,
}: PhotoTileProps): ReactElement {
  const {t} = useTranslation('appointment');
  const [open, setOpen] = useState(false);
  const name = t('photos.numbered', {number});
  return (
    <View className="w-[31.5%] gap-1">
      <View>
        <Touchable
          aria-label={t('photos.view', {number})}
          className="aspect-square items-center justify-center overflow-hidden rounded-2xl bg-well"
          onPress={() => setOpen(true)}>
          {uri ? (
            <Image source={{uri}} className="h-full w-full" />
          ) : (
            <Icon icon={ImageOff} color="muted" />
          )}
        </Touchable>
        {onRemove && (
          <Touchable
            aria-label={t('photos.remove', {number})}
            className="absolute right-0 top-0 h-11 w-11 items-end p-1"
            onPress={onRemove}>
            <View className="rounded-full bg-card p-1">
              <Icon icon={X} size={16} />
            </View>
          </Touchable>
        )}
        {onRetry && (
          <View className="absolute bottom-1 left-1">
            <IconButton
              icon={RotateCw}
              color="danger"
              label={t('photos.retry', {number})}
              onPress={onRetry}
            />
          </View>
        )}
      </View>
      {state && (
        <Text
          aria-live="polite"
          variant="caption"
          color={state === 'failed' ? 'danger' : 'muted'}
          className="text-center">
          {t(`photos.${state}`)}
        </Text>
      )}
      <Sheet open={open} title={name} onClose={() => setOpen(false)}>
        {uri ? (
          <Image
            accessible
            aria-label={name}
            source={{uri}}
            resizeMode="contain"
            className="aspect-[3/4] w-full rounded-2xl bg-well"
          />
        ) : (
          <Text color="muted">{t('photos.unavailable')}</Text>
        )}
      </Sheet>
    </View>
  );
}
