import { StyleSheet } from 'react-native';
import { inquirySchema } from '../../../../core/schemas/account.js';
import Card from '../../ui/layout/Card.js';
import Form from '../../ui/forms/Form.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import SubmitButton from '../../ui/forms/SubmitButton.js';
import Screen from '../../ui/layout/Screen.js';
import { spacing } from '../../ui/theme.js';
import DiscardGuard from '../shared/DiscardGuard.js';
import PhotoPicker from '../photos/PhotoPicker.js';
import { BLANK_INQUIRY, useSendInquiry } from '../safety/useSendInquiry.js';
import ScreenshotField from './ScreenshotField.js';

export default function ContactScreen({ navigation }) {
  const send = useSendInquiry();

  async function handleSubmit(values, { resetForm }) {
    if (!(await send(values))) return;
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
    else resetForm();
  }

  return (
    <Form initialValues={BLANK_INQUIRY} validationSchema={inquirySchema} onSubmit={handleSubmit}>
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
