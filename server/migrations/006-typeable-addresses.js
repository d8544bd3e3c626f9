const LINE_BREAKS = /[\n\r\t\v\f\u0085\u2028\u2029]/;
// eslint-disable-next-line no-control-regex
const CONTROL_CODES = /\u001b\[[\d;]*m|[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ud800-\udfff]/gu;
const UNDRAWN = /[\p{Cf}\u115f\u1160\u2800\u3164\uffa0]|\u034f|[\ufe00-\ufe0f]/gu;

// How sign-in cleaned an address when this migration was released.
const cleanAddress = (address) =>
  address
    .replace(UNDRAWN, '')
    .split(LINE_BREAKS)
    .map((part) => part.replace(CONTROL_CODES, '').trim())
    .filter(Boolean)
    .join(' ')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^mailto:/, '');

// Sign-in cleans pasted marks out of an address, so stored addresses must be clean too.
export async function up(db) {
  const users = await db.selectFrom('users').select(['id', 'authSubject']).execute();
  const taken = new Set(users.map(({ authSubject }) => authSubject));
  for (const { id, authSubject } of users) {
    const cleaned = authSubject.replace(/(?<=^email:).+/, cleanAddress);
    if (taken.has(cleaned)) continue;
    taken.add(cleaned);
    await db.updateTable('users').set({ authSubject: cleaned }).where('id', '=', id).execute();
  }
}
