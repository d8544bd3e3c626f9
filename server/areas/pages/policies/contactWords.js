import { escaped } from '../../../../core/html.js';

export const contactWords = ({ operatorContact }) => `<h2>Reaching the operator</h2>
<p>In the app, open My, then Contact us.
${operatorContact ? `Without an account: ${escaped(operatorContact)}` : ''}</p>`;
