import Plus from 'lucide-react-native/icons/plus';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, FLOAT_SHADOW} from '@/components/kit';

interface Props {
  onBook: () => void;
  /** Leave it out while today is shown. */
  onToday?: () => void;
}

/** Float over the diary's end. */
export const DiaryButtons = memo(function DiaryButtons({
  onBook,
  onToday,
}: Props): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const floating = {boxShadow: FLOAT_SHADOW, borderRadius: 30};
  return (
    <View pointerEvents="box-none" className="flex-row justify-end gap-2">
      {onToday && (
        <View style={floating}>
          <Button
            variant="neutral"
            label={t('common:today')}
            aria-label={t('backToToday')}
            onPress={onToday}
          />
        </View>
      )}
      <View style={floating}>
        <Button icon={Plus} label={t('booking.action')} onPress={onBook} />
      </View>
    </View>
  );
});
