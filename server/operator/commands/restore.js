import { resolve } from 'node:path';
import { restoreBackup } from '../storage/restoreBackup.js';
import { describeCopy } from './describeCopy.js';

export default async function restore(settings, [folder]) {
  const copied = await restoreBackup(settings, resolve(folder));
  console.log(`Restored ${describeCopy(copied)} from ${resolve(folder)}`);
}
