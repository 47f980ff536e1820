import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardAwareScrollView, KeyboardStickyView} from '../keyboard';
import {PINNED_TEXT_SCALE, TextScaleLimit} from '../Text';
import {Backdrop} from './Backdrop';
import {
  CARD_GAP,
  FLOAT_MARGIN,
  PAGE_MARGIN,
  PageInsetContext,
  useFloatOffset,
  useTabBarRoom,
} from './insets';
import {PageHeader, type PageHeaderProps} from './PageHeader';
import {usePullToRefresh, type Refresh} from './usePullToRefresh';

// Leaves a focused field's hint or error in view above the keyboard.
const FIELD_CLEARANCE = 48;

interface Props extends PageHeaderProps {
  /** Stays under the title while the content scrolls. */
  banner?: ReactNode;
  /** Floats over the content's end, above the tab bar and the keyboard. */
  footer?: ReactNode;
  /** Turn it off when the content is a PageList. */
  scroll?: boolean;
  onRefresh?: Refresh;
  children: ReactNode;
}

export function Page({
  banner,
  footer,
  scroll = true,
  onRefresh,
  children,
  ...header
}: Props): ReactElement {
  const {top, left, right} = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const floor = useFloatOffset() + useTabBarRoom();
  const footerRoom = footer ? footerHeight + CARD_GAP : 0;
  const inset = floor + footerRoom;

  return (
    <View className="flex-1">
      <Backdrop />
      <View
        className="flex-1"
        style={{marginTop: top, marginLeft: left, marginRight: right}}>
        {(header.title !== undefined || header.onBack) && (
          <PageHeader {...header} />
        )}
        {/* The gap and the empty view leave no space while the banner renders nothing. */}
        <View className="gap-2 px-3">
          <TextScaleLimit value={PINNED_TEXT_SCALE}>{banner}</TextScaleLimit>
          <View />
        </View>
        <PageInsetContext value={inset}>
          {scroll ? (
            <KeyboardAwareScrollView
              bottomOffset={footerRoom + FIELD_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={{
                flexGrow: 1,
                gap: CARD_GAP,
                paddingHorizontal: PAGE_MARGIN,
                paddingBottom: inset,
              }}>
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View className="flex-1 gap-2 px-3">{children}</View>
          )}
        </PageInsetContext>
        {footer ? (
          <KeyboardStickyView
            offset={{opened: floor - CARD_GAP}}
            pointerEvents="box-none"
            style={{
              position: 'absolute',
              left: FLOAT_MARGIN,
              right: FLOAT_MARGIN,
              bottom: floor,
            }}>
            <View
              pointerEvents="box-none"
              onLayout={event =>
                setFooterHeight(event.nativeEvent.layout.height)
              }>
              <TextScaleLimit value={PINNED_TEXT_SCALE}>
                {footer}
              </TextScaleLimit>
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}
