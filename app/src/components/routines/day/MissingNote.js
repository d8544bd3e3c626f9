import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../../store/deviceSlice.js';
import Banner from '../../../ui/feedback/Banner.js';
import { CloudOffIcon } from '../../../ui/icons.js';
import { useTheme } from '../../../ui/useTheme.js';

/** Stands in for a note or photo that is not on this device yet. It takes what useDayNote gives. */
export default function MissingNote({ hasFailed, retry }) {
  const { colors } = useTheme();
  const isOnline = useSelector(selectIsOnline);
  if (!isOnline) {
    return (
      <Banner icon={CloudOffIcon} text="This day’s note and photo show once you are online." />
    );
  }
  if (!hasFailed) return <ActivityIndicator aria-label="Loading this day" color={colors.accent} />;
  const action = { label: 'Try again', onPress: retry };
  return <Banner tone="danger" text="Couldn’t load this day’s note and photo." action={action} />;
}
