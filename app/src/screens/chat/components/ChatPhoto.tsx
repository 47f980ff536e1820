import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {Icon, Sheet, Touchable} from '@/components/kit';

interface Props {
  /** Undefined until the picture has been fetched. */
  uri: string | undefined;
  /** Given when no download is under way. */
  onReload?: () => unknown;
}

/** Of a fixed height, so that the thread stays still as pictures arrive. It opens large. */
export function ChatPhoto({uri, onReload}: Props): ReactElement {
  const {t} = useTranslation('chat');
  const [open, setOpen] = useState(false);
  const failed = !uri && onReload !== undefined;
  return (
    <>
      <Touchable
        aria-label={t(failed ? 'photo.reload' : 'photo.view')}
        aria-busy={!uri && !failed}
        className="mt-1 h-40 min-w-52 items-center justify-center overflow-hidden rounded-xl bg-well"
        onPress={() => (uri ? setOpen(true) : onReload?.())}>
        {uri ? (
          <Image source={{uri}} className="absolute h-full w-full" />
        ) : (
          <Icon icon={failed ? RotateCw : ImageIcon} color="muted" size={26} />
        )}
      </Touchable>
      <Sheet open={open} title={t('photo.name')} onClose={() => setOpen(false)}>
        <Image
          accessible
          aria-label={t('photo.name')}
          source={{uri}}
          resizeMode="contain"
          className="aspect-[3/4] w-full rounded-2xl bg-well"
        />
      </Sheet>
    </>
  );
}
