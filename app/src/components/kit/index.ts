export {ActionBar} from './ActionBar';
export {Avatar} from './Avatar';
export {Badge} from './Badge';
export {Banner} from './Banner';
export {Button, type ButtonProps} from './Button';
export {Card} from './Card';
export {Chip} from './choices/Chip';
export {ChipGroup, MultiChipGroup} from './choices/ChipGroup';
export {ChoiceRow} from './choices/ChoiceRow';
export type {Option} from './choices/option';
export {Segmented} from './choices/Segmented';
export {classes} from './classes';
export {Count} from './Count';
export {
  WEEKDAYS,
  addDays,
  clampDay,
  dayOf,
  monthStart,
  weekOf,
  weekStart,
} from './days/days';
export {DayStrip} from './days/DayStrip';
export {MonthCalendar} from './days/MonthCalendar';
export {Pager} from './days/Pager';
export {weekdayOptions} from './days/weekdayOptions';
export {Disclosure} from './Disclosure';
export {Divider} from './Divider';
export {DateField} from './fields/DateField';
export {Field} from './fields/Field';
export * from './fields/form';
export {SearchField} from './fields/SearchField';
export {SelectField} from './fields/SelectField';
export {TextField} from './fields/TextField';
export {TimeField} from './fields/TimeField';
export {Icon, type Glyph} from './Icon';
export {IconButton} from './IconButton';
export {KitProvider} from './KitProvider';
export {ListRow} from './ListRow';
export {useConfirm} from './overlays/confirm';
export type {Question} from './overlays/Dialog';
export {ListSheet, type Rows} from './overlays/ListSheet';
export {Sheet} from './overlays/lateSheet';
export {showToast} from './overlays/toast';
export {Backdrop} from './page/Backdrop';
export {FLOAT_SHADOW, usePageInset} from './page/insets';
export {Page} from './page/Page';
export {PageList} from './page/PageList';
export {TabBar} from './page/TabBar';
export {QrCode} from './QrCode';
export {usePullToRefresh} from './page/usePullToRefresh';
export {Rating} from './Rating';
export {RowText} from './RowText';
export {Section} from './Section';
export {ShortList} from './ShortList';
export {ShowAllButton} from './ShowAllButton';
export {EmptyState, ErrorState, LoadingState} from './states';
export {Stepper} from './Stepper';
export {SwitchRow} from './SwitchRow';
export {Text} from './Text';
export {toneSurfaces} from './tones';
export {Touchable} from './Touchable';
export {shieldTap} from './Touchable/TapShield';
