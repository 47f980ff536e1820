import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Page, Text} from '@/components/kit';
import {AppMark} from './AppMark';

/** The page of the screens that come before signing in. */
export function EntrancePage({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  return (
    <Page>
      <View className="gap-2 px-2">
        <View className="mb-2 mt-5 items-center gap-1">
          <AppMark />
          <Text
            role="heading"
            variant="display"
            color="onPage"
            maxFontSizeMultiplier={1.3}
            className="text-center">
            {t('appName')}
          </Text>
        </View>
        {children}
      </View>
    </Page>
  );
}
