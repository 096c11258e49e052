import { setImmediate } from 'node:timers/promises';

import { SerialQueue } from '../SerialQueue';

test('a task starts after the previous one has finished', async () => {
  const queue = new SerialQueue();
  const events = [];

  await Promise.all([
    queue.runTask(async () => events.push(await setImmediate('first'))),
    queue.runTask(async () => events.push('second')),
  ]);

  expect(events).toEqual(['first', 'second']);
});

test('a rejected task does not stop the queue', async () => {
  const queue = new SerialQueue();

  const results = await Promise.allSettled([
    queue.runTask(() => Promise.reject(new Error('task failed'))),
    queue.runTask(() => Promise.resolve()),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
