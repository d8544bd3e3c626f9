import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { gatherCheers } from '../../../../../core/nudges/cheers.js';
import { nameList, quoted } from '../../../../../core/nudges/nudgeWords.js';
import { nameOf } from '../../../../../core/roomState.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import { PartyPopperIcon } from '../../../ui/icons.js';
import Card from '../../../ui/layout/Card.js';
import CardHeading from '../../../ui/layout/CardHeading.js';
import { radius } from '../../../ui/theme.js';
import { themed, useTheme } from '../../../ui/useTheme.js';
import { useSave } from '../../shared/useSave.js';

/** All the cheers that the user has yet to see in this room, as one card. */
export default function CheersCard({ cheers }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const save = useSave();
  const room = useSelector(selectRoomState);
  const { fromIds, titles } = gatherCheers(cheers, room);

  return (
    <Card testID="cheers">
      <CardHeading
        left={
          <View style={styles.disc}>
            <PartyPopperIcon size={22} color={colors.success} />
          </View>
        }
        title={`${nameList(
          fromIds.map((id) => nameOf(room, id)),
          5,
        )} cheered you`}
        detail={`For ${nameList(titles.map(quoted))}`}
        dismissLabel="Dismiss the cheers"
        onDismiss={() => save('cheer.see', { body: { ids: cheers.map(({ id }) => id) } })}
      />
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    disc: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.successTint,
    },
  }),
);
