import Button from './Button.js';

export default function Chip({ selected, ...buttonProps }) {
  return (
    <Button
      small
      variant={selected ? 'primary' : 'secondary'}
      selected={selected}
      {...buttonProps}
    />
  );
}
