import {screenPath} from '@physio/contract';
import Link from 'lucide-react-native/icons/link';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGetSpecialistQuery} from '@/api';
import {
  Button,
  Card,
  EmptyState,
  Page,
  QrCode,
  showToast,
  Text,
} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {useMeIfSignedIn} from '@/hooks';
import {printScreen} from '@/lib/print';
import type {ScreenProps} from '@/navigation/routes';
import {shareLink} from './shareLink';

/** A specialist's booking link, to pass on or to print for the waiting room. */
export function ShareLinkScreen({
  navigation,
  route,
}: ScreenProps<'ShareLink'>): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const {specialistId} = route.params;
  const query = useGetSpecialistQuery(specialistId);
  const isOwn = useMeIfSignedIn()?.id === specialistId;
  const print = (): void =>
    void printScreen(screenPath('ShareLink', {specialistId})).catch(() =>
      showToast(t('link.printFailed'), 'danger'),
    );

  return (
    <Page title={t('link.title')} onBack={navigation.goBack}>
      <QueryState query={query}>
        {specialist => {
          const {bookingUrl: url, displayName: name, specialty} = specialist;
          if (!url)
            return (
              <EmptyState
                icon={Link}
                title={t('specialist.notBookableTitle')}
                message={t(isOwn ? 'link.notYet' : 'specialist.notBookable')}
              />
            );
          return (
            <>
              {/* page.css prints this alone. */}
              <Card id="printed" className="gap-3">
                <View>
                  <Text variant="heading" className="text-center">
                    {t('link.bookWith', {name})}
                  </Text>
                  <Text variant="detail" className="text-center">
                    {t(`common:specialty.${specialty}`)}
                  </Text>
                </View>
                <QrCode value={url} label={t('link.qr', {name})} />
                <Text className="text-center">{t('link.scan')}</Text>
                <Text selectable variant="detail" className="text-center">
                  {url}
                </Text>
              </Card>
              <Card className="gap-2">
                <Button
                  icon={Share}
                  label={t('link.share')}
                  onPress={() => shareLink(specialist, url)}
                />
                <Button
                  variant="tinted"
                  icon={Printer}
                  label={t('link.print')}
                  onPress={print}
                />
                <Text variant="detail" className="mt-1">
                  {t('link.explained')}
                </Text>
              </Card>
            </>
          );
        }}
      </QueryState>
    </Page>
  );
}
