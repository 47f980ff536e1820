import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, Text} from '@/components/kit';
import {useAppNavigation} from '@/navigation/routes';

/** Whose workout it is, where that is not the account's holder. */
export const StageNote = createContext<string | undefined>(undefined);

interface Props {
  title: string;
  /** Stays under the title. */
  progress?: ReactNode;
  /** Stays in reach while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The player's full-screen frame. */
export function Stage({
  title,
  progress,
  footer,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useAppNavigation();
  const note = useContext(StageNote);
  const {top, bottom, left, right} = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-well"
      style={{
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: left,
        paddingRight: right,
      }}>
      <View className="gap-2.5 px-3 py-2.5">
        <View className="flex-row items-center gap-2.5">
          <IconButton
            icon={X}
            label={t('player.leave')}
            onPress={navigation.goBack}
          />
          <View className="flex-1">
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            {note && (
              <Text
                variant="detail"
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}>
                {note}
              </Text>
            )}
          </View>
        </View>
        {progress}
      </View>
      {/* A new title starts at the top again. */}
      <ScrollView key={title} contentContainerClassName="gap-3 px-3">
        {children}
      </ScrollView>
      <View className="p-3">{footer}</View>
    </View>
  );
}
