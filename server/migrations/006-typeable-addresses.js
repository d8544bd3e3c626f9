import { email } from '../../core/schemas/account.js';

// Sign-in cleans pasted marks out of an address, so stored addresses must be clean too.
export async function up(db) {
  const users = await db.selectFrom('users').select(['id', 'authSubject']).execute();
  const taken = new Set(users.map(({ authSubject }) => authSubject));
  for (const { id, authSubject } of users) {
    const cleaned = authSubject.replace(/(?<=^email:).+/, (address) => email.cast(address));
    if (taken.has(cleaned)) continue;
    taken.add(cleaned);
    await db.updateTable('users').set({ authSubject: cleaned }).where('id', '=', id).execute();
  }
}
