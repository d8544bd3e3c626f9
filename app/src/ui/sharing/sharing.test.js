import { act, render, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';
import { copyText } from './copyText.js';
import { shareText } from './shareText';
import ToastHost from '../feedback/ToastHost.js';

beforeEach(() => render(<ToastHost />));

test('sharing tells whether the text was sent, dismissed or failed', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValueOnce({ action: Share.sharedAction })
    .mockResolvedValueOnce({ action: Share.dismissedAction })
    .mockRejectedValueOnce(new Error('No activity'));
  expect(await shareText('Join us')).toBe('shared');
  expect(share).toHaveBeenCalledWith({ message: 'Join us' });
  expect(await shareText('Join us')).toBe('dismissed');
  expect(await act(() => shareText('Join us'))).toBe('failed');
  expect(screen.getByText('Couldn’t open the share sheet')).toBeOnTheScreen();
});

test('copying confirms only what reached the clipboard', async () => {
  await act(() => copyText('ABC234', 'Code copied'));
  expect(await Clipboard.getStringAsync()).toBe('ABC234');
  expect(screen.getByText('Code copied')).toBeOnTheScreen();
  Clipboard.setStringAsync.mockResolvedValueOnce(false);
  await act(() => copyText('ABC234', 'Code copied'));
  expect(screen.getByText('Couldn’t copy')).toBeOnTheScreen();
});
