import { useState } from 'react';
import AppText from '../../ui/AppText.js';
import { SunMoonIcon } from '../../ui/icons.js';
import Card from '../../ui/layout/Card.js';
import ListRow from '../../ui/layout/ListRow.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';
import { useThemeChoice } from './ThemeProvider.js';

const OPTIONS = [
  { value: 'system', title: 'System', subtitle: 'Light or dark, as this device is set' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
];

export default function ThemeCard() {
  const { choice, choose } = useThemeChoice();
  const [isChoosing, setIsChoosing] = useState(false);
  const { title } = OPTIONS.find(({ value }) => value === choice);

  return (
    <Card flush>
      <ListRow
        icon={SunMoonIcon}
        title="Theme"
        label={`Theme: ${title}`}
        right={<AppText tone="muted">{title}</AppText>}
        chevron
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title="Theme"
          options={OPTIONS}
          value={choice}
          onSelect={choose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}
