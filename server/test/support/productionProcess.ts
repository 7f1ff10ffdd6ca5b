import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PgBoss } from 'pg-boss';
import { PROJECT_DIRECTORY } from '../../src/config.ts';

/** Resolves to the job's id. */
export async function enqueueJob(connectionString, queueName, payload?) {
  const boss = await new PgBoss({ connectionString, schedule: false, supervise: false }).start();
  return boss.send(queueName, payload).finally(() => boss.stop());
}

/** Runs the entry point of `npm start`, with `environment` as its only configuration. */
export function forkProductionProcess(environment) {
  const childProcess = fork(join(PROJECT_DIRECTORY, 'server/src/main.ts'), {
    env: { ...environment, NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE },
    execArgv: ['--import', new URL('sendModuleUrls.ts', import.meta.url).href],
    silent: true,
  });
  const exitCode = once(childProcess, 'close').then(([code]) => code);
  const startup = Promise.withResolvers();
  const modulePaths = [];
  let output = '';
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      if (text.includes('"msg":"started"')) startup.resolve(true);
    });
  }
  childProcess.on('message', (url) =>
    modulePaths.push(relative(PROJECT_DIRECTORY, fileURLToPath(url))),
  );
  childProcess.on('close', () => startup.resolve(false));

  return {
    modulePaths,
    getOutput: () => output,
    waitForStart: async () => {
      if (!(await startup.promise)) throw new Error(`The server exited during startup:\n${output}`);
    },
    waitForLogMessage: async (message) => {
      while (!output.includes(`"msg":"${message}"`)) await once(childProcess.stdout, 'data');
    },
    /** Resolves to the exit code, as does `stopProcess`. */
    waitForExit: () => exitCode,
    stopProcess: (signal = 'SIGTERM') => {
      childProcess.kill(signal);
      return exitCode;
    },
  };
}
