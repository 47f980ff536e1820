import {limits, type Dependant} from '@physio/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListDependantsQuery} from '@/api';
import {DependantSheet} from '@/components/family/DependantSheet';
import {
  ActionBar,
  Avatar,
  Card,
  EmptyState,
  IconButton,
  Page,
  RowText,
  Text,
  useConfirm,
} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {announce, useWrite} from '@/hooks';
import {useDependants} from '@/hooks/family/useDependants';
import type {ScreenProps} from '@/navigation/routes';

export function DependantsScreen({
  navigation,
}: ScreenProps<'Dependants'>): ReactElement {
  const {t} = useTranslation(['family', 'common']);
  const query = useListDependantsQuery();
  const dependants = useDependants();
  const confirm = useConfirm();
  const write = useWrite();
  const [editing, setEditing] = useState<Dependant>();
  const [open, setOpen] = useState(false);

  function edit(dependant?: Dependant): void {
    setEditing(dependant);
    setOpen(true);
  }

  async function erase({id, displayName: name}: Dependant): Promise<void> {
    const confirmed = await confirm({
      title: t('erase.title', {name}),
      message: t('erase.message', {hours: limits.freeCancellationHours}),
      confirmLabel: t('erase.action'),
      danger: true,
    });
    if (!confirmed) return;
    const outcome = await write(
      'eraseDependant',
      {params: {id}},
      {summary: t('erase.about', {name})},
    );
    announce(outcome, {done: t('erase.done', {name})});
  }

  return (
    <Page
      title={t('title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
      footer={
        <ActionBar
          action={{label: t('form.add'), icon: Plus, onPress: () => edit()}}
        />
      }>
      <WaitingWrites
        names={['addDependant', 'updateDependant', 'eraseDependant']}
      />
      <QueryState query={query}>
        {() =>
          dependants.length === 0 ? (
            <EmptyState
              icon={Users}
              title={t('none.title')}
              message={t('none.message')}
            />
          ) : (
            dependants.map(dependant => (
              <Card
                key={dependant.id}
                className="flex-row items-center gap-2.5 pr-1.5">
                <Avatar size="small" name={dependant.displayName} />
                <RowText>
                  <Text variant="strong">{dependant.displayName}</Text>
                  <Text variant="detail">
                    {t('born', {year: dependant.birthYear})}
                  </Text>
                </RowText>
                <View className="flex-row">
                  <IconButton
                    variant="plain"
                    icon={Pencil}
                    label={t('edit', {name: dependant.displayName})}
                    onPress={() => edit(dependant)}
                  />
                  <IconButton
                    variant="plain"
                    color="danger"
                    icon={Trash2}
                    label={t('erase.about', {name: dependant.displayName})}
                    onPress={() => void erase(dependant)}
                  />
                </View>
              </Card>
            ))
          )
        }
      </QueryState>
      <DependantSheet
        open={open}
        dependant={editing}
        onClose={() => setOpen(false)}
      />
    </Page>
  );
}
