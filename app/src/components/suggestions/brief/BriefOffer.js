import { useState } from 'react';
import { firstCharacters } from '../../../../../core/text.js';
import AppText from '../../../ui/AppText.js';
import Button from '../../../ui/Button.js';
import { FileTextIcon } from '../../../ui/icons.js';
import ListRow from '../../../ui/layout/ListRow.js';
import BriefSheet from './BriefSheet.js';

const OPENING_LENGTH = 80;

/** The way to a brief or, once a plan has one, the way back to its text. */
export default function BriefOffer({ plan: { brief, ask }, startsOpen = false }) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  const open = () => setIsOpen(true);
  return (
    <>
      {brief ? (
        <ListRow icon={FileTextIcon} title="Your brief" chevron onPress={open} amongFields>
          <AppText variant="meta" tone="muted" numberOfLines={1}>
            {firstCharacters(brief, OPENING_LENGTH).split('\n')[0]}
          </AppText>
        </ListRow>
      ) : (
        <Button
          small
          variant="plain"
          icon={FileTextIcon}
          title="Plan from a brief"
          onPress={open}
        />
      )}
      {isOpen && (
        <BriefSheet
          brief={brief}
          onDone={(text) => ask({ brief: text })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
