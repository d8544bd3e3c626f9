import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import Form from './Form.js';
import FormTextField from './FormTextField.js';
import SubmitButton from './SubmitButton.js';

const NAME_ERROR = 'Enter a name of up to 5 characters.';

function renderForm({ onSubmit = jest.fn(), eager } = {}) {
  render(
    <Form
      initialValues={{ name: '', secret: '' }}
      validate={({ name }) => (name && name.length <= 5 ? {} : { name: NAME_ERROR })}
      onSubmit={onSubmit}
    >
      <FormTextField name="name" label="Name" next="secret" eager={eager} />
      <FormTextField name="secret" label="Password" secure submits />
      <SubmitButton title="Save" busyTitle="Saving…" />
    </Form>,
  );
}

const send = (label, ...event) =>
  act(async () => fireEvent(screen.getByLabelText(label), ...event));
const save = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
const lastFocused = () => TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

test('return moves to the next field, and sends the form from the last', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  renderForm({ onSubmit });
  await send('Name', 'changeText', '민준');
  await send('Name', 'submitEditing');
  expect(lastFocused()).toBe('Password');
  await send('Password', 'submitEditing');
  expect(onSubmit).toHaveBeenCalledWith({ name: '민준', secret: '' }, expect.anything());
  expect(screen.getByRole('button', { name: 'Saving…' })).toBeDisabled();
  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true);
});

test('an empty field is at fault only once the form is sent, and then takes the cursor', async () => {
  renderForm();
  await send('Name', 'blur');
  expect(screen.queryByText(NAME_ERROR)).toBeNull();
  await save();
  expect(screen.getByText(NAME_ERROR)).toBeOnTheScreen();
  expect(lastFocused()).toBe('Name');
});

test('text over the limit gets an error while typing and stays whole', async () => {
  renderForm({ eager: true });
  await send('Name', 'changeText', 'abcdef');
  expect(screen.getByText(NAME_ERROR)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('abcdef');
});

test("the server's error stays when the cursor leaves its field", async () => {
  renderForm({ onSubmit: async (values, { setErrors }) => setErrors({ name: 'Already taken.' }) });
  await send('Name', 'changeText', 'Anna');
  await save();
  await send('Name', 'blur');
  expect(screen.getByText('Already taken.')).toBeOnTheScreen();
});

test('the eye reveals a password', () => {
  renderForm();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
