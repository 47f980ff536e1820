import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, ListRow, Sheet, SwitchRow} from '@/components/kit';
import {useAppNavigation} from '@/navigation/routes';

interface Props {
  asList: boolean;
  /** Leave it out where only the list is possible. */
  onAsListChange?: (asList: boolean) => void;
}

/** The diary's other lists, behind one button in its header. */
export function DiaryMenu({asList, onAsListChange}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  const rows = [
    {
      icon: CalendarClock,
      label: t('menu.coming'),
      go: () => navigation.navigate('Visits', {view: 'coming'}),
    },
    {
      icon: Banknote,
      label: t('menu.owed'),
      go: () => navigation.navigate('Visits', {view: 'owed'}),
    },
    {
      icon: Hourglass,
      label: t('waitlist.title'),
      go: () => navigation.navigate('Waitlist'),
    },
    {
      icon: Eye,
      label: t('preview'),
      go: () => navigation.navigate('SlotPreview'),
    },
  ];
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('menu.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('menu.title')} onClose={() => setOpen(false)}>
        <View>
          {rows.map(({go, ...row}) => (
            <ListRow
              key={row.label}
              {...row}
              onPress={() => {
                setOpen(false);
                go();
              }}
            />
          ))}
          {onAsListChange && (
            <SwitchRow
              label={t('menu.asList')}
              value={asList}
              onChange={onAsListChange}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}
