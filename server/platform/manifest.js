import { readFile } from 'node:fs/promises';

export default JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
