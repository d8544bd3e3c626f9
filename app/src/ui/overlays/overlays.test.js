import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import AppFrame from '../layout/AppFrame.js';
import DateField from '../forms/DateField.js';
import { showToast } from '../feedback/toast.js';
import ConfirmModal from './ConfirmModal.js';
import OptionSheet from './OptionSheet.js';
import Sheet from './Sheet.js';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const modals = () => screen.UNSAFE_queryAllByType(Modal);

function MenuThenQuestion({ onDelete }) {
  const [open, setOpen] = useState('menu');
  const close = () => setOpen(null);
  return (
    <>
      <OptionSheet
        visible={open === 'menu'}
        title="Research"
        options={[{ title: 'Delete category', onPress: () => setOpen('question') }]}
        onClose={close}
      />
      <ConfirmModal
        visible={open === 'question'}
        title="Delete Research?"
        confirmTitle="Delete"
        onConfirm={onDelete}
        onClose={close}
      />
    </>
  );
}

test("a sheet closes by its button, its scrim and Android's back", async () => {
  const handleClose = jest.fn();
  render(<Sheet title="Invite" onClose={handleClose} />);
  await press('Close');
  fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
  fireEvent(modals()[0], 'requestClose');
  expect(handleClose.mock.calls).toEqual([[], [], []]);
});

test('a sheet with unsaved input asks before it closes', async () => {
  const handleClose = jest.fn();
  render(<Sheet dirty title="Rename" onClose={handleClose} />);
  await press('Close');
  await press('Keep editing');
  await press('Close');
  expect(handleClose).not.toHaveBeenCalled();
  await press('Discard');
  await waitFor(() => expect(handleClose).toHaveBeenCalledTimes(1));
});

test('a menu leads to a confirmation, which acts once it has gone', async () => {
  const modalsWhenDeleting = [];
  const handleDelete = jest.fn(() => modalsWhenDeleting.push(modals().length));
  render(<MenuThenQuestion onDelete={handleDelete} />);
  await press('Delete category');
  await press('Delete');
  await waitFor(() => expect(handleDelete).toHaveBeenCalledTimes(1));
  expect(modals()).toHaveLength(0);
  if (Platform.OS === 'ios') expect(modalsWhenDeleting).toEqual([0]);
});

test('sibling sheets take turns, with a gap between them on iOS', async () => {
  const sheets = (first) => (
    <>
      <Sheet visible={first} title="First" />
      <Sheet title="Second" />
    </>
  );
  render(sheets(true));
  await screen.findByText('First');
  expect(screen.queryByText('Second')).toBeNull();
  screen.rerender(sheets(false));
  expect(modals()).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('a date picker opens over the sheet that holds its field', async () => {
  render(
    <Sheet title="Away">
      <DateField label="Until" />
    </Sheet>,
  );
  await press(/^Until/);
  const picker = await screen.findByTestId('native-picker', { includeHiddenElements: true });
  expect(picker.props.mode).toBe('date');
  expect(screen.getByText('Away', { includeHiddenElements: true })).toBeTruthy();
});

test('a toast is announced, shows over an open sheet and outlives it', async () => {
  const handleRetry = jest.fn();
  const app = (open) => (
    <AppFrame>
      <Sheet visible={open} title="Nudge" />
    </AppFrame>
  );
  render(app(true));
  await screen.findByText('Nudge');
  const action = { label: 'Retry', onPress: handleRetry };
  act(() => showToast({ type: 'error', title: 'Not sent', text: 'You are offline', action }));
  expect(within(modals()[0]).getByText('Not sent')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Not sent. You are offline',
  );

  screen.rerender(app(false));
  await press('Retry');
  expect(handleRetry).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Not sent')).toBeNull();
});
