import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { inquirySchema } from '../../../../core/schemas/account.js';
import { APP_VERSION } from '../../config/environment';
import { sendInquiry } from '../../store/accountActions.js';
import Card from '../../ui/layout/Card.js';
import Form from '../../ui/forms/Form.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import SubmitButton from '../../ui/forms/SubmitButton.js';
import Screen from '../../ui/layout/Screen.js';
import { spacing } from '../../ui/theme.js';
import { showToast } from '../../ui/feedback/toast.js';
import DiscardGuard from '../shared/DiscardGuard.js';
import PhotoPicker from '../photos/PhotoPicker.js';
import ScreenshotField from './ScreenshotField.js';

const BLANK = { message: '', screenshotUri: null, appVersion: APP_VERSION };
const SENT = { title: 'Message sent', text: 'Thank you for writing.' };
const WAITING = {
  type: 'info',
  title: 'Message saved',
  text: 'It will be sent as soon as the connection allows.',
};

export default function ContactScreen({ navigation }) {
  const store = useStore();

  async function handleSubmit(values, { resetForm }) {
    try {
      showToast((await sendInquiry(store, values)) ? SENT : WAITING);
    } catch (error) {
      return showToast({ type: 'error', title: 'Couldn’t send your message', text: error.message });
    }
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
    else resetForm();
  }

  return (
    <Form initialValues={BLANK} validationSchema={inquirySchema} onSubmit={handleSubmit}>
      {({ values, dirty, isSubmitting, setFieldValue }) => (
        <PhotoPicker onPick={(uri) => setFieldValue('screenshotUri', uri)}>
          {({ openLibrary, isBusy }) => (
            <Screen footer={<SubmitButton title="Send" busyTitle="Sending…" disabled={isBusy} />}>
              <Card style={styles.card}>
                <FormTextField
                  name="message"
                  label="Message"
                  placeholder="A question, a problem or an idea"
                  multiline
                  eager
                  inputStyle={styles.message}
                />
                <ScreenshotField
                  uri={values.screenshotUri}
                  isBusy={isBusy}
                  disabled={isSubmitting}
                  onAdd={openLibrary}
                  onRemove={() => setFieldValue('screenshotUri', null)}
                />
              </Card>
              <DiscardGuard dirty={dirty && !isSubmitting} title="Discard your message?" />
            </Screen>
          )}
        </PhotoPicker>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  message: { minHeight: 160 },
});
