import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {classes, Icon, Text, type Glyph} from '@/components/kit';

interface Props {
  /** The other party's name. Null for the user's own message. */
  from: string | null;
  /** Not with the server yet, so it is drawn without the fill. */
  pending?: boolean;
  text: string | null | undefined;
  photo: ReactNode;
  note: string;
  noteIcon?: Glyph;
  children?: ReactNode;
}

export function Bubble({
  from,
  pending = false,
  text,
  photo,
  note,
  noteIcon,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('chat');
  const isOwn = from === null;
  const filled = isOwn && !pending;
  const noteColor = filled ? 'onFill' : 'muted';
  return (
    <View
      role="group"
      aria-label={isOwn ? t('message.own') : t('message.from', {name: from})}
      className={classes(
        'mt-1.5 max-w-[80%] gap-1 rounded-2xl px-3 py-2',
        isOwn ? 'self-end rounded-br-md' : 'self-start rounded-bl-md',
        filled ? 'bg-primary' : 'border border-neutral-soft bg-card',
      )}>
      {photo}
      {text ? (
        <Text selectable color={filled ? 'onFill' : 'ink'}>
          {text}
        </Text>
      ) : null}
      <View className="flex-row items-center justify-end gap-1">
        <Text variant="caption" color={noteColor} className="shrink">
          {note}
        </Text>
        {noteIcon && <Icon icon={noteIcon} color={noteColor} size={14} />}
      </View>
      {children}
    </View>
  );
}
