import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { addDays, longDate } from '../../../../../core/dates.js';
import { selectProgress } from '../../../store/progressSelectors.js';
import { useReplan } from '../../shared/useReplan.js';
import { useSaveWithUndo } from '../../shared/useSaveWithUndo.js';
import { CalendarDaysIcon, CalendarPlusIcon } from '../../../ui/icons.js';
import OptionSheet from '../../../ui/overlays/OptionSheet.js';

export default function ExtendSheet({ onClose }) {
  const navigation = useNavigation();
  const saveWithUndo = useSaveWithUndo();
  const replan = useReplan();
  const progress = useSelector(selectProgress);
  if (!progress) return null;
  const { period } = progress;

  function extendTo(endDate, title) {
    const date = longDate(endDate, period.today);
    const onPress = () =>
      saveWithUndo('room.update', { body: { endDate } }, { title: `Extended to ${date}` }) &&
      replan.offer({ categoryId: null, from: period.endDate, to: endDate });
    return { title, icon: CalendarPlusIcon, subtitle: `Ends on ${date}`, onPress };
  }

  const options = [
    extendTo(addDays(period.today, 7), 'One more week'),
    extendTo(addDays(period.today, 14), 'Two more weeks'),
    {
      title: 'Another date',
      icon: CalendarDaysIcon,
      onPress: () => navigation.navigate('EditRoom'),
    },
  ];
  return <OptionSheet title="Extend the end date" options={options} onClose={onClose} />;
}
