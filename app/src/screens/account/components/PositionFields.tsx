import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, Card, FormTextField, Text} from '@/components/kit';
import {locate, type Located} from '@/lib/location';
import type {PracticeForm} from '../usePracticeForm';

const AXES = ['lat', 'lng'] as const;
// About a metre.
const DECIMALS = 5;

export function PositionFields({form}: {form: PracticeForm}): ReactElement {
  const {t} = useTranslation('account');
  const [status, setStatus] = useState<Located['status'] | 'busy'>();

  async function fillFromDevice(): Promise<void> {
    setStatus('busy');
    const place = await locate();
    setStatus(place.status);
    if (place.status !== 'found') return;
    for (const axis of AXES)
      form.setValue(axis, place[axis].toFixed(DECIMALS), {shouldDirty: true});
    form.clearErrors([...AXES]);
  }

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text role="heading" variant="strong">
          {t('position.title')}
        </Text>
        <Text variant="detail">{t('position.why')}</Text>
      </View>
      <Button
        variant="tinted"
        icon={LocateFixed}
        label={t('position.locate')}
        busy={status === 'busy'}
        onPress={() => void fillFromDevice()}
      />
      {(status === 'denied' || status === 'unavailable') && (
        <Banner tone="warning" message={t(`position.${status}`)} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {AXES.map(axis => (
          <FormTextField
            key={axis}
            control={form.control}
            name={axis}
            label={t(`field.${axis}`)}
            // The decimal pad on iOS has no minus sign.
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            className="min-w-28 flex-1"
          />
        ))}
      </View>
    </Card>
  );
}
