// A change to what is stored, shown or sent on has to be told here.
import { IDEMPOTENCY_KEY_DAYS } from '../../../../core/limits.js';
import { UNUSED_SESSION_DAYS } from '../../upkeep/clearOldRecords.js';
import { contactWords } from './contactWords.js';

function aiWords({ aiModel, aiUrl }) {
  if (aiModel?.toLowerCase() === 'off') return 'AI is turned off on this server.';
  const where = aiUrl ? 'on another server, which the operator has chosen' : 'on this server';
  return `To suggest to-dos and sum up links, a language model reads your goal, brief and wishes,
the room’s work, and the pages that you save. It runs ${where}.
Goal Rooms does not store a brief, and trains no model.`;
}

export const privacyWords = (settings) => `<h1>Privacy</h1>
<p>Goal Rooms keeps your data on this server, which is run by its operator. It shows no adverts,
has no analytics, sets no cookies and sends no e-mail.</p>

<h2>What is stored</h2>
<ul>
<li>Your name, picture, notification settings and whom you have muted.</li>
<li>Your e-mail address and a hash of your password. With Sign in with Apple, Apple’s id for you
instead, and a token for ending that link.</li>
<li>What you put in a room: goals, to-dos, routines, events, links, notes and photos. A photo is
stored without its location or camera details.</li>
<li>What you do there, and when: ticks, changes, nudges, replies, promises, cheers, days away,
joining and leaving. A room with routines, and an event that you add, also keep your time zone.</li>
<li>When each of your devices signed in and was last used, and the notifications that wait for it.</li>
<li>Messages and reports of abuse that you send, with any screenshot and the app’s version.</li>
<li>Reports about you, and any suspension with its reason.</li>
</ul>
<p>Your IP address is used in memory to limit requests. Goal Rooms does not store or log it, though
the operator’s network may. Your device keeps a copy of your rooms until you sign out, and unsent
changes until they are sent.</p>

<h2>Who sees it</h2>
<ul>
<li>A room’s members, later ones too, see everything in it: your name and picture, your progress,
when you were last active and who changed what. They can export it as a report. They do not see
your e-mail address.</li>
<li>A nudge’s words, a promise and a cheer are for their two people. The room sees who nudged whom,
and when you are away or need help. Nobody is told that you muted or reported them.</li>
<li>Anyone with a room’s code can see its name and goal, and join it.</li>
<li>Anyone with your calendar address, if you make one, can read your events and due dates.</li>
<li>The operator can read all that is stored, except your password.</li>
</ul>

<h2>What leaves this server</h2>
<ul>
<li>When you save a link, the server fetches that page for its preview.</li>
<li>${aiWords(settings)}</li>
<li>Sign in with Apple goes through Apple.</li>
<li>The phone app may send crash reports to Google’s Firebase Crashlytics: where the app failed,
the kind of device, and an id of that installation. The app adds neither your account nor what
you typed. The web version sends none.</li>
</ul>

<h2>How long it stays</h2>
<ul>
<li>A room stays on the server, also after its last member has left.</li>
<li>A deleted to-do loses its memo and photos at once. Its title stays in the room’s history and
activity.</li>
<li>A picture that is no longer used is deleted once it is ${IDEMPOTENCY_KEY_DAYS} days old, and a
sign-in ends after ${UNUSED_SESSION_DAYS} days without use.</li>
<li>Delete account, in My, erases your name, picture and sign-in, your nudges, and your messages to
the operator. What you added to a room stays there, photos too, under “Former member”. Delete
first what should not stay.</li>
<li>The operator’s backups hold deleted data until the operator discards them.</li>
</ul>

${contactWords(settings)}`;
