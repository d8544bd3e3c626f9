import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectFolders } from '../../store/linkSelectors.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/layout/Card.js';
import { PlusIcon } from '../../ui/icons.js';
import Screen from '../../ui/layout/Screen.js';
import { spacing } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';
import FolderSheet from './FolderSheet.js';
import FolderTile from './FolderTile.js';

const THREE_COLUMNS_WIDTH = 360;
const HALF_GAP = spacing.gap / 2;

export default function ResourcesScreen({ navigation }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const folders = useSelector(selectFolders);
  const hasLinks = useSelector((state) => selectRoomState(state).resources.length > 0);
  const [isAdding, setIsAdding] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const cell = [styles.cell, width / fontScale < THREE_COLUMNS_WIDTH && styles.wideCell];

  return (
    <Screen edges={[]}>
      <View style={styles.grid}>
        {folders.map((folder) => (
          <View key={folder.id} style={cell}>
            <FolderTile
              folder={folder}
              style={styles.tile}
              onPress={() => navigation.navigate('Folder', { folderId: folder.id })}
            />
          </View>
        ))}
        <View style={cell}>
          <Card style={[styles.tile, styles.newTile]} onPress={() => setIsAdding(true)}>
            <PlusIcon size={32} color={colors.accent} />
            <AppText variant="label" tone="brand" center>
              New folder
            </AppText>
          </Card>
        </View>
      </View>
      {!hasLinks && (
        <AppText variant="label" tone="muted" center style={styles.hint}>
          Keep the team’s links in one place. Open a folder and paste one, or share a page to Goal
          Rooms from another app.
        </AppText>
      )}
      {isAdding && <FolderSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
    cell: { width: '33.33%', padding: HALF_GAP },
    wideCell: { width: '50%' },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 2,
      minHeight: 132,
      paddingHorizontal: spacing.sm,
    },
    newTile: { justifyContent: 'center', backgroundColor: colors.tint },
    hint: { padding: spacing.lg },
  }),
);
