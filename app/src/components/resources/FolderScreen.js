import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectLinksIn, tagsOf } from '../../store/linkSelectors.js';
import { selectRecord } from '../../store/roomSelectors.js';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/feedback/EmptyState.js';
import { FolderIcon, LinkIcon, PlusIcon } from '../../ui/icons.js';
import Screen from '../../ui/layout/Screen.js';
import { spacing } from '../../ui/theme.js';
import FolderMenu from './FolderMenu.js';
import LinkCard from './LinkCard.js';
import LinkMenu from './LinkMenu.js';
import LinkSheet from './LinkSheet.js';
import TagFilter from './TagFilter.js';

const NO_LINKS = {
  icon: LinkIcon,
  title: 'No links yet',
  text: 'Paste a link. Its title, picture, summary and tags are filled in for you.',
};
const GONE = {
  icon: FolderIcon,
  title: 'This folder is no longer available',
  text: 'Go back to see the room’s other folders.',
};

export default function FolderScreen({ route, navigation }) {
  const { folderId } = route.params;
  const folder = useSelector((state) => selectRecord(state, 'folders', folderId));
  const links = useSelector((state) => selectLinksIn(state, folderId));
  const [tagKey, setTagKey] = useState(null);
  const [draft, setDraft] = useState(null);
  const [menuLink, setMenuLink] = useState(null);
  const [menuStep, setMenuStep] = useState(null);
  const list = useRef(null);
  const tags = tagsOf(links);
  const tag = tags.find(({ key }) => key === tagKey);

  useLayoutEffect(() => {
    const headerRight = () => folder && <FolderMenu folder={folder} />;
    navigation.setOptions({ title: folder?.name ?? 'Folder', headerRight });
  }, [navigation, folder]);

  const handleOptions = useCallback((link) => {
    setMenuLink(link);
    setMenuStep('menu');
  }, []);

  function handleFilter(key) {
    setTagKey(key);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  // The new card must be in view, and it has no tags yet.
  function handleAdded({ body }) {
    navigation.setParams({ folderId: body.folderId });
    handleFilter(null);
  }

  const handleAdd = () => setDraft({ roomId: folder.roomId, folderId });

  return (
    <Screen
      scroll={false}
      footer={folder && <Button title="Add link" icon={PlusIcon} onPress={handleAdd} />}
    >
      <TagFilter tags={tags} chosen={tag} onChange={handleFilter} />
      <FlatList
        ref={list}
        initialNumToRender={4}
        windowSize={5}
        data={tag?.links ?? links}
        renderItem={({ item }) => <LinkCard link={item} onOptions={handleOptions} />}
        ListEmptyComponent={<EmptyState {...(folder ? NO_LINKS : GONE)} />}
        contentContainerStyle={styles.cards}
      />
      {draft && (
        <LinkSheet
          title="Add link"
          link={draft}
          onSaved={handleAdded}
          onClose={() => setDraft(null)}
        />
      )}
      {menuLink && <LinkMenu link={menuLink} step={menuStep} onStep={setMenuStep} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.gap, padding: spacing.lg, paddingTop: spacing.md },
});
