import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { doneLabel } from '../../../../../core/progress/standingWords.js';
import { selectCountsIn } from '../../../store/progressSelectors.js';
import { selectRecord } from '../../../store/roomSelectors.js';
import AppText from '../../../ui/AppText.js';
import IconButton from '../../../ui/IconButton.js';
import { ChevronDownIcon, ChevronRightIcon, EllipsisIcon } from '../../../ui/icons.js';
import { sizes, spacing } from '../../../ui/theme.js';
import { useTheme } from '../../../ui/useTheme.js';
import Touchable from '../../../ui/Touchable.js';
import Countdown from '../../shared/Countdown.js';
import { useGroupCard } from './groupCard.js';

// Apart from the header, so that a tick redraws only these words.
function Figures({ category: { id, dueDate }, counted }) {
  const { done, total } = useSelector((state) => selectCountsIn(state, id), shallowEqual);
  return (
    <>
      <Countdown line={{ dueDate, total, open: total - done }} />
      <AppText variant="meta" tone="muted">
        {counted && total > 0 ? doneLabel({ done, total }) : null}
      </AppText>
    </>
  );
}

function CategoryHeader({ categoryId, folded, counted, onFold, onOptions }) {
  const groupCard = useGroupCard();
  const { colors } = useTheme();
  const category = useSelector((state) => selectRecord(state, 'categories', categoryId));
  if (!category) return null;

  const Chevron = folded ? ChevronRightIcon : ChevronDownIcon;
  return (
    <View style={[groupCard.cell, groupCard.top, folded && groupCard.bottom, styles.header]}>
      <Touchable aria-expanded={!folded} onPress={() => onFold(categoryId)} style={styles.fold}>
        <Chevron size={20} color={colors.outline} />
        <View style={styles.words}>
          <AppText variant="heading" style={styles.name}>
            {category.name}
          </AppText>
          <Figures category={category} counted={counted} />
        </View>
      </Touchable>
      {!category.isDefault && (
        <IconButton
          icon={EllipsisIcon}
          label={`Options for ${category.name}`}
          onPress={() => onOptions(categoryId)}
        />
      )}
    </View>
  );
}

export default memo(CategoryHeader);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  fold: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: sizes.field,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
