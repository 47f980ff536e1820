import Settings from 'lucide-react-native/icons/settings';
import {memo, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {InboxButton} from '@/components/inbox/InboxButton';
import {IconButton} from '@/components/kit';
import {useAppNavigation} from '@/navigation/routes';
import {DiaryMenu} from './DiaryMenu';

export const DiaryHeaderButtons = memo(function DiaryHeaderButtons(
  menu: ComponentProps<typeof DiaryMenu>,
): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="-mr-2 flex-row gap-1">
      <InboxButton />
      <IconButton
        icon={Settings}
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      <DiaryMenu {...menu} />
    </View>
  );
});
