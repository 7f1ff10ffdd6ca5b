import { ApiError } from '../../http/ApiError.ts';

const MAX_QUEUE_LENGTH = 5;

let queueLength = 0;
let lastTask: Promise<unknown> = Promise.resolve();

/** Runs this process's imports and previews one at a time, which bounds their memory. */
export function runInImportQueue<Result>(runTask: () => Promise<Result>): Promise<Result> {
  if (queueLength === MAX_QUEUE_LENGTH) throw new ApiError('import_busy');
  queueLength += 1;
  const task = lastTask.then(runTask);
  const leaveQueue = () => (queueLength -= 1);
  lastTask = task.then(leaveQueue, leaveQueue);
  return task;
}
