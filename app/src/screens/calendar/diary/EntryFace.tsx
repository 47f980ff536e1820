import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {classes, Icon, Text, toneSurfaces} from '@/components/kit';
import type {Flag} from '@/domain/calendar/describeEntry';
import {MOST_TEXT_SCALE} from './entryLook';

const TITLE_HEIGHT = 28;
const LINE_HEIGHT = 18;

interface Props {
  title: string;
  flag: Flag | undefined;
  detail: string;
  isFree: boolean;
  height: number;
}

/** An entry that has a day's whole width: its title and first flag, and the rest below or beside them. */
export function EntryFace({
  title,
  flag,
  detail,
  isFree,
  height,
}: Props): ReactElement {
  const lines = Math.floor((height - TITLE_HEIGHT + 3) / LINE_HEIGHT);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={classes('pl-2.5 pr-1.5', height > 60 && 'pt-1')}>
      <View
        className="flex-row items-center justify-between gap-1.5"
        style={{height: Math.min(height - 2, TITLE_HEIGHT)}}>
        <Text
          variant={isFree ? 'detail' : 'strong'}
          numberOfLines={1}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          // The hour's line runs behind free time, and would strike out its words.
          className={classes('shrink', isFree && 'bg-card pr-1')}>
          {title}
        </Text>
        {isFree && <Icon icon={Plus} color="muted" size={18} />}
        {flag && (
          <View
            className={classes(
              'rounded-full px-2 py-0.5',
              toneSurfaces[flag.tone],
            )}>
            <Text
              variant="caption"
              color={flag.tone}
              maxFontSizeMultiplier={MOST_TEXT_SCALE}>
              {flag.label}
            </Text>
          </View>
        )}
        {!isFree && lines < 1 && (
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            className="flex-1">
            {detail}
          </Text>
        )}
      </View>
      {!isFree && lines > 0 && (
        <Text
          variant="label"
          numberOfLines={lines}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          className="-mt-1">
          {detail}
        </Text>
      )}
    </View>
  );
}
