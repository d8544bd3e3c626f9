import { resolve } from 'node:path';
import { backUp } from '../storage/backUp.js';
import { describeCopy } from './describeCopy.js';

export default async function backup(settings, [folder]) {
  const copied = await backUp(settings, resolve(folder));
  console.log(`Backed up ${describeCopy(copied)} to ${resolve(folder)}`);
}
