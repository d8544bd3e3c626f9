import { getStringAsync } from 'expo-clipboard';
import { useFormikContext } from 'formik';
import { findLink } from '../../../../core/links/address.js';
import { NO_LINK_FOUND } from '../../../../core/schemas/link.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import IconButton from '../../ui/IconButton.js';
import { ClipboardPasteIcon } from '../../ui/icons.js';
import { showToast } from '../../ui/feedback/toast.js';

export default function AddressField({ autoFocus }) {
  const { setFieldValue } = useFormikContext();

  async function handlePaste() {
    // iOS answers a refused paste with empty text, and a browser with an error.
    const url = findLink(await getStringAsync().catch(() => ''));
    if (url) return setFieldValue('url', url);
    showToast({ type: 'error', title: NO_LINK_FOUND, text: 'Copy a link, and allow pasting.' });
  }

  return (
    <FormTextField
      name="url"
      label="Link"
      placeholder="example.com/page"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      submits
      right={<IconButton icon={ClipboardPasteIcon} label="Paste" onPress={handlePaste} />}
    />
  );
}
