import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button, Card, showToast, Text} from '@/components/kit';
import {share} from '@/lib/share';

/** The feed's address, and the ways to get it into a calendar app. */
export function FeedLink({url}: {url: string}): ReactElement {
  const {t} = useTranslation('calendars');

  // An https: address would be downloaded once. A webcal: one is subscribed to.
  function subscribe(): void {
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast(t('feed.noApp'), 'warning'),
    );
  }

  function shareLink(): void {
    share({title: t('feed.shareTitle'), url}).then(
      outcome => outcome === 'copied' && showToast(t('feed.copied')),
      () => showToast(t('feed.notShared'), 'warning'),
    );
  }

  return (
    <>
      <Card surface="well">
        <Text selectable variant="label" color="ink">
          {url}
        </Text>
      </Card>
      <Button
        icon={CalendarPlus}
        label={t('feed.subscribe')}
        onPress={subscribe}
      />
      <Button
        variant="tinted"
        icon={Share2}
        label={t('feed.share')}
        onPress={shareLink}
      />
      <Text variant="detail">{t('feed.how')}</Text>
    </>
  );
}
