import IconButton from '../../ui/IconButton.js';
import { CameraIcon, EllipsisIcon } from '../../ui/icons.js';
import PhotoPicker from '../photos/PhotoPicker.js';

/** Adds a photo to a row, or does one of its `options`. With none, it is a camera. */
export default function RowMenu({ title, options, ...pickerProps }) {
  const forPhoto = options.length === 0;
  return (
    <PhotoPicker title={title} moreOptions={options} {...pickerProps}>
      {({ openMenu, isBusy }) => (
        <IconButton
          icon={forPhoto ? CameraIcon : EllipsisIcon}
          label={`${forPhoto ? 'Add a photo to' : 'Options for'} ${title}`}
          disabled={isBusy}
          onPress={openMenu}
        />
      )}
    </PhotoPicker>
  );
}
