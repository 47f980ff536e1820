import type {ReactElement} from 'react';
import {describeEntry, detailsOf} from '@/domain/calendar/describeEntry';
import type {DiaryEntry} from '@/domain/calendar/diaryDay';
import {tappedStart, type Placed} from '@/domain/calendar/timeline';
import {joinParts} from '@/i18n/format';
import {EntryFace} from './EntryFace';
import {surfaceOf} from './entryLook';
import {Hatching} from './Hatching';
import {PlacedButton} from './PlacedButton';
import {SmallBox} from './SmallBox';

const GAP = 2;
/** Below this width a box has room for a surname only. */
const NAME_WIDTH = 80;
const LINE_HEIGHT = 14;

/** `start` is where in a free stretch the tap fell. */
export type OnEntryPress = (entry: DiaryEntry, start: string) => void;

interface Props {
  placed: Placed;
  /** The minute at the column's top. */
  top: number;
  pointsPerMin: number;
  columnWidth: number;
  /** The column is the only one. */
  isWide: boolean;
  onPress: OnEntryPress;
}

/** An entry, drawn to scale in its day's column, with as many of its words as fit. */
export function EntryBox({
  placed,
  top,
  pointsPerMin,
  columnWidth,
  isWide,
  onPress,
}: Props): ReactElement {
  const {entry, from, to, lane, lanes} = placed;
  const words = describeEntry(entry);
  const height = (to - from) * pointsPerMin - GAP;
  const width = columnWidth / lanes - GAP;
  const details = detailsOf(entry, words);
  const rest = [...words.flags.slice(0, 1).map(flag => flag.label), ...details];
  const box = {
    // In the order in which they are drawn, so that voice control finds what its user reads.
    name: [words.title, ...rest].join(', '),
    frame: {
      top: (from - top) * pointsPerMin + GAP / 2,
      left: lane * (width + GAP),
      width,
      height,
    },
    onPress: (y: number) =>
      onPress(entry, tappedStart(entry, y / pointsPerMin)),
  };
  const isFree = entry.kind === 'free';
  const backdrop = entry.kind === 'busy' && <Hatching />;

  if (isWide && lanes === 1)
    return (
      <PlacedButton {...box} className={`rounded-xl ${surfaceOf(entry)}`}>
        {backdrop}
        <EntryFace
          title={words.title}
          flag={words.flags[0]}
          detail={joinParts(...details)}
          isFree={isFree}
          height={height}
        />
      </PlacedButton>
    );

  const isNarrow = width < NAME_WIDTH;
  const moreLines = Math.floor((height - 2) / LINE_HEIGHT) - 1;
  const hasDetail = !isNarrow && !isFree && moreLines > 0;
  return (
    <SmallBox
      {...box}
      className={`rounded-md ${surfaceOf(entry)}`}
      title={isNarrow ? words.shortTitle : words.title}
      titleLines={
        isNarrow && moreLines > 0 && words.shortTitle.includes(' ') ? 2 : 1
      }
      isMuted={isFree}
      detail={hasDetail ? joinParts(...rest) : undefined}
      detailLines={moreLines}>
      {backdrop}
    </SmallBox>
  );
}
