import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Chip, Field, Section, Text} from '@/components/kit';
import {useMe} from '@/hooks';
import {useDependants} from '@/hooks/family/useDependants';
import {DependantSheet} from './DependantSheet';

interface Props {
  /** The account's own id stands for its holder. */
  value: string | undefined;
  error?: string;
  /** Opens with the question who the other person is. */
  startsAdding?: boolean;
  onChange: (patientId: string) => void;
}

/** Asks an account with dependants who is meant. Any other account gets one line, and no question. */
export function PatientChoice({
  value,
  error,
  startsAdding = false,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('family');
  const me = useMe();
  const dependants = useDependants();
  const [adding, setAdding] = useState(startsAdding);
  const people = [{id: me.id, displayName: t('who.me')}, ...dependants];

  return (
    <>
      {dependants.length === 0 ? (
        <Card
          padding="rows"
          className="flex-row flex-wrap items-center justify-between">
          <Text variant="detail">{t('who.you', {name: me.displayName})}</Text>
          <Button
            variant="ghost"
            className="-mr-2"
            label={t('who.other')}
            onPress={() => setAdding(true)}
          />
        </Card>
      ) : (
        <Section title={t('who.title')}>
          <Field hideLabel label={t('who.title')} error={error}>
            <View
              role="radiogroup"
              aria-label={t('who.title')}
              className="flex-row flex-wrap gap-2">
              {people.map(({id, displayName}) => (
                <Chip
                  key={id}
                  role="radio"
                  label={displayName}
                  selected={id === value}
                  onPress={() => onChange(id)}
                />
              ))}
              <Chip
                icon={Plus}
                label={t('who.other')}
                onPress={() => setAdding(true)}
              />
            </View>
          </Field>
        </Section>
      )}
      <DependantSheet
        open={adding}
        onAdded={onChange}
        onClose={() => setAdding(false)}
      />
    </>
  );
}
