import { statfs } from 'node:fs/promises';
import { Refusal } from '../../core/refusal.js';

const USUAL_RESERVE = 1e9;
const LEAST_FOR_WRITES = 1e6;

export const serverFull = () =>
  new Refusal(507, 'server_full', 'The server is out of disk space. Tell its operator.');

/** `spare` is how many bytes images may still take, short of the reserve for all other writes. */
export async function readDiskSpace({ dataDir, diskReserve }) {
  const { bavail, blocks, bsize } = await statfs(dataDir);
  const free = bavail * bsize;
  const reserve = diskReserve ?? Math.min(USUAL_RESERVE, (blocks * bsize) / 10);
  return { spare: free - reserve, isFull: free < LEAST_FOR_WRITES };
}
