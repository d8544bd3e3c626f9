// The child process that downloads and runs the embedded model. embeddedEngine.js is its parent.

// SIGTERM, because process.exit() would wait for the native threads.
process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));

let write;
let current;

const calls = {
  async load({ model, modelsDir, maxThreads }) {
    const { fetchModel } = await import('../models/fetchModel.js');
    let percent;
    const file = await fetchModel(model, modelsDir, (progress) => {
      if (Math.floor(progress * 100) === percent) return;
      percent = Math.floor(progress * 100);
      process.send({ progress: percent / 100 });
    });
    const { loadLlama } = await import('./loadLlama.js');
    write = await loadLlama(file, {
      maxThreads,
      onWarning: (warning) => process.send({ warning }),
    });
  },
  write(request) {
    current = new AbortController();
    return write(request, current.signal);
  },
};

process.on('message', async ({ call, argument, cancel }) => {
  if (cancel) return current?.abort();
  try {
    process.send({ settled: true, result: await calls[call](argument) });
  } catch (error) {
    process.send({ settled: true, error: error.message.split('\n')[0] });
  }
});
