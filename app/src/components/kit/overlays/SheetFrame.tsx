import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../IconButton';
import {KeyboardAvoidingView} from '../keyboard';
import {Text} from '../Text';
import {Layer} from './Layer';
import {Scrim} from './Scrim';

const SLIDE = {duration: 220};
const TALL = ['100%'];
const TOP_GAP = 48;

export interface SheetProps {
  open: boolean;
  /** Asks to close. The sheet stays until `open` turns false, so this may confirm first. */
  onClose: () => void;
  title: string;
  message?: string;
}

interface Props extends SheetProps {
  /** Keeps the full height, for content that grows and shrinks. */
  tall?: boolean;
  /** Floats over the sheet. */
  overlay?: ReactNode;
  /** One of the library's scrollables. */
  children: ReactNode;
}

// The library's own background and handle announce themselves as sliders.
function Background({style}: BottomSheetBackgroundProps): ReactElement {
  return (
    <View style={style}>
      <View className="flex-1 rounded-t-3xl bg-card" />
    </View>
  );
}

function Handle(): ReactElement {
  return (
    <View className="items-center pb-2 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-line" />
    </View>
  );
}

export function SheetHeading({
  title,
  message,
  onClose,
}: Omit<SheetProps, 'open'>): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <View className="-mr-2.5 flex-row items-center">
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          className="flex-1">
          {title}
        </Text>
        <IconButton
          variant="plain"
          color="muted"
          icon={X}
          label={t('close')}
          onPress={onClose}
        />
      </View>
      {message !== undefined && <Text variant="detail">{message}</Text>}
    </View>
  );
}

export function SheetFrame({
  open,
  onClose,
  title,
  tall = false,
  overlay,
  children,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [mounted, setMounted] = useState(open);
  const [swipes, setSwipes] = useState(0);
  const hasSlidOut = useRef(false);
  if (open && !mounted) setMounted(true);

  // Runs after a swipe too, which brings back a sheet that its owner keeps open.
  useEffect(() => {
    const mustReturn = hasSlidOut.current;
    hasSlidOut.current = mounted && !open;
    if (!mounted) return undefined;
    Keyboard.dismiss();
    if (open) {
      // A new sheet slides in by itself. The library takes a snap to a height that has since changed for a close.
      if (mustReturn) sheet.current?.snapToIndex(0);
      return undefined;
    }
    sheet.current?.close();
    // The library reports no end for a slide that was interrupted.
    const timer = setTimeout(() => setMounted(false), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [open, mounted, swipes]);

  function handleClosed(): void {
    if (!open) return;
    hasSlidOut.current = true;
    setSwipes(count => count + 1);
    onClose();
  }

  if (!mounted) return null;
  return (
    <Layer label={title} onDismiss={onClose}>
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{flex: 1}}>
        <View
          pointerEvents="box-none"
          // A browser scrolls the library's container to a field that takes the focus during the slide, unless it clips.
          className="w-full max-w-phone flex-1 self-center web:[&>div]:!overflow-clip">
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableContentPanningGesture={false}
            enableDynamicSizing={!tall}
            snapPoints={tall ? TALL : undefined}
            topInset={insets.top + TOP_GAP}
            animationConfigs={SLIDE}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={handleClosed}>
            {children}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </Layer>
  );
}
