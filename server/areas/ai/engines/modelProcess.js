// The child process that downloads and runs the embedded model. embeddedEngine.js is its parent.

// SIGTERM, because process.exit() would wait for the native threads.
process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));

// The callback takes the error of a channel that closed just now, which would otherwise be thrown.
const tell = (message) => process.send(message, () => {});

let write;
let current;

const calls = {
  async load({ model, modelsDir, fixedThreads }) {
    const { fetchModel } = await import('../models/fetchModel.js');
    let percent;
    const file = await fetchModel(model, modelsDir, (progress) => {
      if (Math.floor(progress * 100) === percent) return;
      percent = Math.floor(progress * 100);
      tell({ progress: percent / 100 });
    });
    const { loadLlama } = await import('./loadLlama.js');
    write = await loadLlama(file, {
      fixedThreads,
      onWarning: (warning) => tell({ warning }),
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
    tell({ settled: true, result: await calls[call](argument) });
  } catch (error) {
    tell({ settled: true, error: error.message.split('\n')[0] });
  }
});
