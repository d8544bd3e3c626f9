import AppText from '../../ui/AppText.js';
import IconButton from '../../ui/IconButton.js';
import { ArrowLeftIcon, UserIcon } from '../../ui/icons.js';
import { HEADER_TEXT_SCALE } from '../../ui/theme.js';
import HeaderBar from './HeaderBar.js';

export default function StackHeader({ navigation, options, back }) {
  const left = back ? (
    <IconButton icon={ArrowLeftIcon} label="Back" onPress={() => navigation.goBack()} />
  ) : (
    <IconButton icon={UserIcon} label="My" onPress={() => navigation.navigate('Account')} />
  );
  return (
    <HeaderBar left={left} right={options.headerRight?.()}>
      <AppText
        variant="header"
        heading={1}
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_TEXT_SCALE}
      >
        {options.title}
      </AppText>
    </HeaderBar>
  );
}
