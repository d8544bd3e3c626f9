import { moveDatabase } from '../storage/moveDatabase.js';
import { describeCopy } from './describeCopy.js';

export default async function moveToPostgres(settings) {
  console.log(`Moved ${describeCopy(await moveDatabase(settings))} to PostgreSQL.`);
  console.log('Serve with this DATABASE_URL and DATA_DIR from now on. The SQLite file is kept.');
}
