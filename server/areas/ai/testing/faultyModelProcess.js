// Stands in for engines/modelProcess.js. The model's name says how it misbehaves at the start;
// the goals "Crash the model" and "Hang the model" make it do that later.
let name;
let lineCount = 0;

process.on('message', ({ call, argument }) => {
  if (call === 'load') {
    ({ name } = argument.model);
    process.send({ progress: 0.25 });
    if (name === 'crashes on loading') process.kill(process.pid, 'SIGKILL');
    if (name !== 'downloads for ever') process.send({ settled: true });
  }
  if (call === 'write') {
    const ask = argument.messages.at(-1).content;
    if (ask.includes('Crash the model')) process.kill(process.pid, 'SIGKILL');
    if (ask.includes('Hang the model')) return;
    if (argument.choices) return process.send({ settled: true, result: { text: 'English' } });
    lineCount += 1;
    const text = name === 'babbles' ? ' the the' : ` Step ${lineCount}`;
    process.send({ settled: true, result: { text, cutOff: false } });
  }
});
