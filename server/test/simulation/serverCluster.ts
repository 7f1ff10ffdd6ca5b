import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import { join } from 'node:path';

export const PROCESS_COUNT = 2;

async function waitForReply(childProcess, signal) {
  for await (const [{ hasRunJobs }] of on(childProcess, 'message', { signal }))
    if (hasRunJobs) return;
}

/** Supervises the server processes. `onFailure` receives the error if one exits by itself. */
export function createServerCluster({ environment, clock, onLogEntry, onFailure }) {
  const childProcesses = new Set();
  const originByProcess = new Map();

  function startProcess() {
    const options = JSON.stringify({ environment, now: clock.getTime() });
    const childProcess = fork(join(import.meta.dirname, 'serverProcess.ts'), [options], {
      execArgv: [],
    });
    childProcesses.add(childProcess);
    return new Promise((resolve, reject) => {
      childProcess.on('message', ({ logLine, origin }) => {
        if (logLine) return onLogEntry(JSON.parse(logLine));
        if (!origin) return;
        originByProcess.set(childProcess, origin);
        childProcess.send({ time: clock.getTime() }, resolve);
      });
      const reportFailure = (error) => childProcess.killed || onFailure(error);
      childProcess.on('error', reportFailure).once('exit', (exitCode, signal) => {
        childProcesses.delete(childProcess);
        originByProcess.delete(childProcess);
        const error = new Error(`Server ${childProcess.pid} exited with ${exitCode ?? signal}`);
        reject(error);
        reportFailure(error);
      });
    });
  }

  function killProcess(childProcess) {
    // The origin goes first, so that no request reaches a port that the process has released.
    originByProcess.delete(childProcess);
    childProcess.kill('SIGKILL');
    return once(childProcess, 'exit');
  }

  return {
    startProcesses: () => Promise.all(Array.from({ length: PROCESS_COUNT }, startProcess)),
    killProcesses: () => Promise.all([...childProcesses].map(killProcess)),
    listOrigins: () => [...originByProcess.values()],
    /** Sets each process's clock, which also starts its periodic jobs. */
    broadcastTime: ({ expectsReply = false } = {}) => {
      for (const childProcess of originByProcess.keys())
        childProcess.send({ time: clock.getTime(), expectsReply });
    },
    /** Resolves once every process has answered a broadcast with `expectsReply`. */
    waitForJobs: (signal) =>
      Promise.all(originByProcess.keys().map((childProcess) => waitForReply(childProcess, signal))),
    crashOldestProcess: async () => {
      const [oldestProcess] = childProcesses;
      await killProcess(oldestProcess);
      await startProcess();
    },
  };
}
