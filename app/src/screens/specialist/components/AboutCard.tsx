import type {SpecialistDetail} from '@physio/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PhoneRow} from '@/components/appointment/PhoneRow';
import {ListRow, Section, Text} from '@/components/kit';
import {PracticeMap} from '@/components/specialist/PracticeMap';

interface Props {
  specialist: SpecialistDetail;
}

export function AboutCard({specialist}: Props): ReactElement | null {
  const {t} = useTranslation('search');
  const {bio, city, address, phone} = specialist;
  if (!bio && !address && !phone) return null;
  return (
    <Section title={t('specialist.about')}>
      {bio ? <Text>{bio}</Text> : null}
      {address ? (
        <ListRow
          icon={MapPin}
          label={address}
          detail={city && !address.includes(city) ? city : undefined}
        />
      ) : null}
      <PhoneRow phone={phone} />
      <PracticeMap specialistId={specialist.id} />
    </Section>
  );
}
