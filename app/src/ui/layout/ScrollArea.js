import { Platform, ScrollView } from 'react-native';

/** A vertical scroller whose controls take the first tap while the keyboard is open. */
export default function ScrollArea(scrollProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // Lets the arrow keys scroll a page that holds only text.
      tabIndex={Platform.select({ web: 0 })}
      {...scrollProps}
    />
  );
}
