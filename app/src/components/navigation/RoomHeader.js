import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsNudgeWaiting } from '../../store/notifications/nudgeSelectors.js';
import { selectRoom } from '../../store/roomSelectors.js';
import AppText from '../../ui/AppText.js';
import IconButton from '../../ui/IconButton.js';
import { ChevronDownIcon, LayoutGridIcon } from '../../ui/icons.js';
import { HEADER_TEXT_SCALE, sizes, spacing } from '../../ui/theme.js';
import { useTheme } from '../../ui/useTheme.js';
import Touchable from '../../ui/Touchable.js';
import WaitingDot from '../shared/WaitingDot.js';
import DDayBadge from '../rooms/DDayBadge.js';
import RoomSwitcherSheet from '../rooms/RoomSwitcherSheet.js';
import HeaderBar from './HeaderBar.js';

export default function RoomHeader({ navigation }) {
  const { colors } = useTheme();
  const name = useSelector((state) => selectRoom(state)?.name);
  const endDate = useSelector((state) => selectRoom(state)?.endDate);
  const isNudgeWaiting = useSelector(selectIsNudgeWaiting);
  const [isSwitching, setIsSwitching] = useState(false);
  if (!name) return <HeaderBar />;

  return (
    <HeaderBar
      left={
        <IconButton
          icon={LayoutGridIcon}
          label="All rooms"
          onPress={() => navigation.popTo('Rooms')}
        />
      }
      right={<DDayBadge endDate={endDate} style={styles.dDay} />}
    >
      <Touchable
        label={`${name}, switch room${isNudgeWaiting ? ', a nudge is waiting in another' : ''}`}
        style={styles.switcher}
        onPress={() => setIsSwitching(true)}
      >
        <AppText
          variant="cardTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={HEADER_TEXT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
        <ChevronDownIcon size={20} color={colors.accent} style={styles.chevron} />
        <WaitingDot />
      </Touchable>
      {isSwitching && (
        <RoomSwitcherSheet navigation={navigation} onClose={() => setIsSwitching(false)} />
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
  },
  name: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
  dDay: { marginRight: spacing.sm },
});
