import { contactWords } from './contactWords.js';

export const termsWords = (settings) => `<h1>Terms</h1>
<p>These terms are between you and the operator, who runs this Goal Rooms server. You accept them by
using an account here.</p>

<h2>Treat people well</h2>
<p>Abuse and objectionable content are not tolerated. Do not:</p>
<ul>
<li>harass, threaten or shame anyone, with nudges or otherwise;</li>
<li>add anything illegal, hateful, violent or sexually explicit;</li>
<li>share what is not yours to share, or pretend to be someone else;</li>
<li>enter another person’s account or a room that you were not invited to, or overload the server.</li>
</ul>

<h2>If someone does not</h2>
<p>Mute them on their page, and their nudges stop reaching you. Choose Report abuse there, on a photo
or on a nudge to tell the operator. They are not told of either. You can also leave the room.</p>
<p>The operator may remove what breaks these terms, and suspend the account that it came from.</p>

<h2>What you add</h2>
<p>It stays yours. You let this server store it and show it to the members of your room, who can edit
and delete shared work. You can delete your account in My. The privacy page says what then stays.</p>

<h2>What is not promised</h2>
<p>The service comes as it is. It may be interrupted, change or end, so keep your own copy of what
matters. Suggestions, summaries and forecasts can be wrong, and a notification can come late or not
at all: check deadlines yourself.</p>

${contactWords(settings)}`;
