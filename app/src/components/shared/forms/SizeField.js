import { SIZE_HOURS, SIZE_NAMES } from '../../../../../core/progress/sizes.js';
import { plural } from '../../../../../core/text.js';
import ChipGroup from '../../../ui/forms/ChipGroup.js';

const OPTIONS = Object.entries(SIZE_NAMES).map(([value, title]) => ({ value, title }));
const { small, medium, large } = SIZE_HOURS;
const OFFER = `Optional. About ${small}, ${medium} or ${large} hours, so that big jobs count for more.`;

/** Takes and gives a size, or null for none. */
export default function SizeField({ value, onChange }) {
  return (
    <ChipGroup
      label="Size"
      options={OPTIONS}
      value={value}
      hint={value ? `About ${plural(SIZE_HOURS[value], 'hour')}. Tap it again to clear.` : OFFER}
      onChange={(size) => onChange(size === value ? null : size)}
    />
  );
}
