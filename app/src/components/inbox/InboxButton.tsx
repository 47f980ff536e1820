import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, Text} from '@/components/kit';
import {useAppNavigation} from '@/navigation/routes';
import {useUnread} from '@/hooks/inbox/useUnread';

export function InboxButton(): ReactElement {
  const {t} = useTranslation('inbox');
  const navigation = useAppNavigation();
  const unread = useUnread();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unread ? t('withUnread', {unread}) : t('title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unread && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1">
          <Text
            variant="caption"
            weight="medium"
            color="onFill"
            maxFontSizeMultiplier={1.3}>
            {unread}
          </Text>
        </View>
      )}
    </View>
  );
}
