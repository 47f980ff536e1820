import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ScrollView, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {dayOf, usePageInset, usePullToRefresh} from '@/components/kit';
import type {DiaryDay} from '@/domain/calendar/diaryDay';
import {clockMinutes, hoursToDraw} from '@/domain/calendar/timeline';
import {DayColumn} from './DayColumn';
import type {OnEntryPress} from './EntryBox';
import {HourLines} from './HourLines';

/** Left of the columns, for the times. */
export const GUTTER = 38;
/** Above and below the hours, where the first and the last time stand out. */
const PADDING = 14;
const SIDE = 8;

export interface Scale {
  /** The same on every day, so that one short visit does not push the rest out of view. */
  pointsPerMin: number;
  /** Gives entries the larger words of a single day. */
  isWide: boolean;
}

interface Props {
  days: readonly DiaryDay[];
  scale: Scale;
  now: number;
  /** The minute to open at, and a value that changes when it should open there again. */
  opening: {minute: number | undefined; key: string};
  onPress: OnEntryPress;
  onRefresh: () => unknown;
  /** Stays above the hours. It is told the last minute that shows on opening. */
  header?: (lastInView: number) => ReactNode;
  /** Scrolls below them. */
  children?: ReactNode;
}

/** Days side by side, to scale, with a line for the present. */
export function Timeline({
  days,
  scale,
  now,
  opening,
  onPress,
  onRefresh,
  header,
  children,
}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const inset = usePageInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const [frame, setFrame] = useState({width: 0, height: 0});
  const drawn = useMemo(() => hoursToDraw(days), [days]);
  const {pointsPerMin, isWide} = scale;
  const yOf = (minute: number): number => (minute - drawn.from) * pointsPerMin;
  const columnWidth = (frame.width - GUTTER - 2 * SIDE) / days.length;
  const firstInView = Math.max(drawn.from, opening.minute ?? 0);
  const todayIndex = days.findIndex(({day}) => day === dayOf(now));
  const nowMinute = clockMinutes(now);

  const open = useLatestCallback(() =>
    scroller.current?.scrollTo({y: yOf(firstInView), animated: false}),
  );
  const isMeasured = frame.width > 0;
  useLayoutEffect(() => {
    if (isMeasured) open();
  }, [open, isMeasured, opening.key]);

  return (
    <View
      className="flex-1 overflow-hidden rounded-t-2xl"
      // A screen that lies behind another measures nothing in a browser.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setFrame(layout)
      }>
      {isMeasured &&
        header?.(firstInView + (frame.height - inset - PADDING) / pointsPerMin)}
      <ScrollView
        ref={scroller}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{gap: 8, paddingBottom: inset}}>
        <View
          className="rounded-b-2xl bg-card"
          style={{paddingVertical: PADDING, paddingHorizontal: SIDE}}>
          <View className="flex-row" style={{height: yOf(drawn.to)}}>
            <HourLines {...drawn} pointsPerMin={pointsPerMin} gutter={GUTTER} />
            <View style={{width: GUTTER}} />
            {isMeasured &&
              days.map((day, index) => (
                <DayColumn
                  key={index}
                  {...{day, drawn, pointsPerMin, onPress}}
                  width={columnWidth}
                  isWide={isWide}
                />
              ))}
            {todayIndex >= 0 &&
              drawn.from <= nowMinute &&
              nowMinute <= drawn.to && (
                <View
                  testID="now"
                  pointerEvents="none"
                  className="absolute h-px justify-center bg-danger-fill"
                  style={{
                    top: yOf(nowMinute),
                    left: GUTTER + todayIndex * columnWidth,
                    width: columnWidth,
                  }}>
                  <View className="absolute -left-1 h-2 w-2 rounded-full bg-danger-fill" />
                </View>
              )}
          </View>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}
