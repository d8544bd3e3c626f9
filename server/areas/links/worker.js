import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../../../core/refusal.js';
import { claimJob, releaseAllJobs, releaseJob, renewClaim } from './jobs.js';
import { addPreview, addSummary, giveUp } from './steps.js';

/** Works through the links that wait. The stages run apart, so no preview waits for the model. */
export function createLinkWorker(app, previewer, limits) {
  const { transact } = app.database;
  const stages = [
    {
      name: 'preview',
      // No more are claimed than the previewer would start, which leaves the rest to other servers.
      atOnce: () => limits.previewsAtOnce,
      work: (job, signal) => addPreview(app, previewer, job, signal),
    },
    {
      name: 'summary',
      atOnce: () => ({ most: app.ai.status().state === 'downloading' ? 0 : 1 }),
      work: (job, signal) => addSummary(app, job, signal),
    },
  ];
  const running = new Set();
  let isOpen = false;
  let isStopped = false;
  let claiming = Promise.resolve();
  let timer;

  const logFault = (error) => app.log.error({ stack: error.stack }, 'link work failed');

  async function run(stage, job, signal) {
    try {
      await (job.tries > limits.tries ? giveUp(app, job) : stage.work(job, signal));
    } catch (error) {
      // After a fault the claim is left to lapse, which spaces the tries and counts them.
      if (!signal.aborted && !(error instanceof Refusal && error.status === 503)) throw error;
      if (error.code === 'busy') await sleep(limits.pollMs, null, { signal }).catch(() => {});
      await transact((tx) => releaseJob(tx, job));
    }
  }

  async function claimNext(stage) {
    const { most, mostEach } = stage.atOnce();
    const users = [...running].filter((task) => task.stage === stage).map(({ job }) => job.userId);
    if (users.length >= most) return null;
    const except = users.filter((id) => users.filter((other) => other === id).length >= mostEach);
    const job = await claimJob(app, stage.name, limits.claimMs, { after: stage.served, except });
    if (job) stage.served = job.userId;
    return job;
  }

  async function fill(stage) {
    while (isOpen) {
      const job = await claimNext(stage);
      if (!job) return;
      const task = { stage, job, controller: new AbortController() };
      running.add(task);
      task.ended = run(stage, job, task.controller.signal)
        .catch(logFault)
        .finally(() => running.delete(task) && wake());
    }
  }

  function wake() {
    claiming = claiming
      .then(async () => {
        for (const stage of stages) await fill(stage);
      })
      .catch(logFault);
  }

  async function keepClaim({ job, controller }) {
    // The link was deleted or changed, or another server has taken over.
    if (!(await transact((tx) => renewClaim(tx, job)))) controller.abort();
  }

  async function start() {
    // One server alone uses a SQLite file, so any claim in it is from a run that died.
    if (!app.settings.databaseUrl) await transact(releaseAllJobs);
    if (isStopped) return;
    isOpen = true;
    timer = setInterval(() => {
      running.forEach((task) => keepClaim(task).catch(logFault));
      wake();
    }, limits.pollMs);
    app.ai.onReady(wake);
    wake();
  }

  /** Hands unfinished jobs back, for another server or the next start. */
  async function stop() {
    isStopped = true;
    isOpen = false;
    clearInterval(timer);
    await claiming;
    running.forEach((task) => task.controller.abort());
    await Promise.all([...running].map((task) => task.ended));
  }

  return { start, wake, stop };
}
