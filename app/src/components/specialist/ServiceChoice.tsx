import type {Service} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, ChoiceRow, Sheet, Text} from '@/components/kit';
import {describeService} from '@/domain/specialist/describeService';

interface Props {
  services: readonly Service[];
  value: Service;
  onChange: (service: Service) => void;
}

export function ServiceChoice({
  services,
  value,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const [open, setOpen] = useState(false);
  return (
    <Card className="flex-row flex-wrap items-center gap-2">
      <View className="shrink grow">
        <Text variant="strong">{value.name}</Text>
        <Text variant="detail">{describeService(value)}</Text>
      </View>
      {services.length > 1 && (
        <Button
          variant="tinted"
          label={t('common:change')}
          aria-label={t('service.change')}
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet
        open={open}
        title={t('service.choose')}
        onClose={() => setOpen(false)}>
        <View
          role="radiogroup"
          aria-label={t('service.choose')}
          className="gap-2">
          {services.map(service => (
            <ChoiceRow
              key={service.id}
              label={service.name}
              detail={describeService(service)}
              selected={service.id === value.id}
              onPress={() => {
                onChange(service);
                setOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </Card>
  );
}
