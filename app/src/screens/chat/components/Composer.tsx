import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, TextInput, View} from 'react-native';
import {
  Banner,
  Card,
  classes,
  Icon,
  IconButton,
  Text,
  Touchable,
} from '@/components/kit';
import {usePhotoSources} from '@/lib/photos/sources';
import {useTheme} from '@/themes';
import {PhotoButtons} from '@/components/appointment/PhotoButtons';
import {useDraft} from '../useDraft';

interface Props {
  threadId: string;
  name: string;
  onSent: () => void;
}

export function Composer({threadId, name, onSent}: Props): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const {colors, scheme} = useTheme();
  const draft = useDraft(threadId, name);
  const sources = usePhotoSources();
  const [choosing, setChoosing] = useState(false);
  const [focused, setFocused] = useState(false);
  const hasPhotos = Boolean(sources.camera ?? sources.gallery);

  return (
    <View className="gap-2">
      {draft.error && <Banner tone="danger" message={draft.error} />}
      {choosing && hasPhotos && (
        <Card>
          <PhotoButtons
            sources={sources}
            onPhoto={uri => {
              draft.setPhoto(uri);
              setChoosing(false);
            }}
          />
        </Card>
      )}
      {draft.photo && (
        <Card padding="none" className="flex-row items-center gap-3 p-2">
          <Image source={{uri: draft.photo}} className="h-16 w-16 rounded-xl" />
          <Text className="flex-1">{t('photo.chosen')}</Text>
          <IconButton
            variant="plain"
            icon={X}
            label={t('photo.remove')}
            onPress={() => draft.setPhoto(undefined)}
          />
        </Card>
      )}
      <View
        className={classes(
          'flex-row items-end rounded-[28px] border bg-card p-1.5',
          focused ? 'border-accent' : 'border-neutral-soft',
        )}>
        {hasPhotos && (
          <IconButton
            variant="plain"
            color="accentText"
            icon={choosing ? X : ImagePlus}
            label={t(choosing ? 'common:close' : 'photo.add')}
            onPress={() => setChoosing(!choosing)}
          />
        )}
        <View className="max-h-32 min-h-11 min-w-0 flex-1 overflow-hidden">
          {/* An unseen copy sets the height, as a browser's input does not grow by itself. */}
          <Text
            aria-hidden
            className="px-2 py-[11px] opacity-0">{`${draft.text} `}</Text>
          <TextInput
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            placeholderTextColor={colors.muted}
            keyboardAppearance={scheme}
            textAlignVertical="top"
            className="absolute h-full w-full px-2 py-[11px] font-rubik text-[16px] leading-[22px] text-ink"
            value={draft.text}
            onChangeText={draft.setText}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
          />
        </View>
        <Touchable
          aria-label={t('composer.send')}
          disabled={!draft.canSend}
          className="h-11 w-11 items-center justify-center rounded-full bg-primary"
          onPress={() => void draft.send().then(onSent)}>
          <Icon icon={SendHorizontal} color="onFill" />
        </Touchable>
      </View>
    </View>
  );
}
