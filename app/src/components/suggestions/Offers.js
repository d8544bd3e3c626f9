import { StyleSheet, View } from 'react-native';
import { hoursLabel, SIZE_HOURS, SIZE_NAMES } from '../../../../core/progress/sizes.js';
import { scheduleLabel } from '../../../../core/routines/routineWords.js';
import { SIZES } from '../../../../core/schemas/todo.js';
import AppText from '../../ui/AppText.js';
import { CheckIcon, RepeatIcon, UsersIcon } from '../../ui/icons.js';
import { radius, sizes, spacing } from '../../ui/theme.js';
import Touchable from '../../ui/Touchable.js';
import { themed, useTheme } from '../../ui/useTheme.js';

const nextSize = (size) => SIZES[(SIZES.indexOf(size) + 1) % SIZES.length];

/** Dashed while it is only proposed, and filled once it is accepted. */
function Offer({ icon, title, accepted, ...touchableProps }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = accepted ? CheckIcon : icon;
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.pill, accepted && styles.accepted]}>
        {Icon && <Icon size={13} color={accepted ? colors.brandInk : colors.muted} />}
        <AppText variant="badge" tone={accepted ? 'brand' : 'muted'} style={styles.title}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}

/** An item's size, Everyone and routine. A routine has neither of the other two. */
export default function Offers({ item, onAccept }) {
  const styles = useStyles();
  const { title, offer, everyone, repeat } = item;
  const size = item.size ?? offer.size;
  const sizeTitle = size && `${SIZE_NAMES[size]} · ${hoursLabel(SIZE_HOURS[size])}`;
  const schedule = repeat ?? offer.repeat;
  return (
    <View style={styles.offers}>
      {schedule && (
        <Offer
          icon={RepeatIcon}
          title={`Routine · ${scheduleLabel(schedule)}`}
          label={`Routine · ${scheduleLabel(schedule)}: ${title}`}
          accepted={Boolean(repeat)}
          selected={Boolean(repeat)}
          onPress={() =>
            onAccept({ repeat: repeat ? null : schedule, offer: { ...offer, repeat: schedule } })
          }
        />
      )}
      {!repeat && size && (
        <Offer
          title={sizeTitle}
          label={`${sizeTitle}${item.size ? '' : ', suggested'}: change the size of ${title}`}
          accepted={Boolean(item.size)}
          onPress={() => onAccept({ size: nextSize(size) })}
        />
      )}
      {!repeat && (everyone || offer.everyone) && (
        <Offer
          icon={UsersIcon}
          title="Everyone"
          label={`Everyone: ${title}`}
          accepted={Boolean(everyone)}
          selected={Boolean(everyone)}
          onPress={() => onAccept({ everyone: !everyone, offer: { ...offer, everyone: true } })}
        />
      )}
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    offers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginLeft: sizes.target + 2 },
    // The pill sits at the top of its target, next to the title that it belongs to.
    target: { minHeight: sizes.target, maxWidth: '100%', paddingBottom: spacing.md },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: 6,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      borderRadius: radius.card,
    },
    accepted: { borderStyle: 'solid', borderColor: colors.tint, backgroundColor: colors.tint },
    title: { flexShrink: 1 },
  }),
);
