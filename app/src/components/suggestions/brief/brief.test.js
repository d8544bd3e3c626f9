import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { pdfOf } from '../../../../../server/areas/ai/testing/pdfOf.js';
import { setOnline } from '../../../../test/network.js';
import { fill, newPerson, press, renderPart } from '../../../../test/renderApp.js';
import BriefSheet from './BriefSheet.js';

const TEXT = 'Survey fifty people and write a report about their answers.';
const folder = mkdtempSync(path.join(tmpdir(), 'goalrooms-brief-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function renderSheet() {
  const onDone = jest.fn();
  await renderPart(<BriefSheet onDone={onDone} onClose={() => {}} />, await newPerson('Ana'));
  await fill('Brief', 'Our notes');
  return onDone;
}

// Uploads read the disk, and the file system's stand-in keeps files in memory.
const copy = new File(pathToFileURL(path.join(folder, 'chosen')).href);

function choose(bytes, size = bytes.length) {
  writeFileSync(fileURLToPath(copy.uri), bytes);
  copy.create({ intermediates: true, overwrite: true });
  const assets = [{ uri: copy.uri, name: '과제.pdf', size }];
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  return press('Choose a PDF');
}

test('a PDF’s text joins what was typed, and closing the picker changes nothing', async () => {
  const onDone = await renderSheet();
  await press('Choose a PDF');
  await choose(pdfOf([TEXT]));
  await screen.findByDisplayValue(/Survey fifty people/);
  await press('Make a plan');
  expect(onDone).toHaveBeenCalledWith(`Our notes\n\n${TEXT}`);
});

test('a file that is not read names the cause, and what was typed stays', async () => {
  await renderSheet();
  await choose(Buffer.from('A Word file'));
  await screen.findByText(/^This file is not a PDF/);
  await choose(pdfOf([TEXT]), 11e6);
  await screen.findByText(/^A PDF can be up to 10 MB/);
  getDocumentAsync.mockRejectedValueOnce(new Error('The provider is gone'));
  await press('Choose a PDF');
  await screen.findByText(/^The file could not be opened/);
  await act(async () => setOnline(false));
  await choose(pdfOf([TEXT]));
  await screen.findByText(/^This needs a connection/);
  expect(screen.getByLabelText('Brief')).toHaveDisplayValue('Our notes');
});

test('the copy of a chosen file is deleted, whether or not it could be read', async () => {
  await renderSheet();
  await choose(Buffer.from('A Word file'));
  await screen.findByText(/^This file is not a PDF/);
  expect(copy.exists).toBe(false);
  await choose(pdfOf([TEXT]));
  await screen.findByDisplayValue(/Survey fifty people/);
  expect(copy.exists).toBe(false);
});

test('an empty or overlong brief is not sent, and is not cut', async () => {
  const onDone = await renderSheet();
  await fill('Brief', ' ');
  await press('Make a plan');
  await screen.findByText('Paste the brief, or choose a PDF.');
  await fill('Brief', '가'.repeat(20_001));
  await press('Make a plan');
  await screen.findByText(/^A brief can have up to 20,000 characters/);
  expect(screen.getByLabelText('Brief').props.value).toHaveLength(20_001);
  expect(onDone).not.toHaveBeenCalled();
});
