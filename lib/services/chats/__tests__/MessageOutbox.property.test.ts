import fc from 'fast-check';

import { createLocalMedia } from '@/tests/support/media';
import { createTextContent } from '@/tests/support/messages';
import { OutboxSimulation } from '@/tests/support/OutboxSimulation';
import { PROPERTY_OPTIONS } from '@/tests/support/properties';

let mockSimulation: OutboxSimulation;

jest.mock('@/lib/api/messages', () => ({
  createMessage: (_backend, message) => mockSimulation.createMessage(message),
  fetchMessage: (_backend, _chatId, messageId) => mockSimulation.fetchMessage(messageId),
}));
jest.useFakeTimers();

const CHAT_IDS = ['first', 'second'];

function createStepArbitrary(type: string, weight: number, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const scheduleArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary('send', 6, {
      chatId: fc.constantFrom(...CHAT_IDS),
      kind: fc.constantFrom('text', 'image'),
      isRefused: fc.constantFrom(false, false, false, true),
    }),
    createStepArbitrary('completeRequest', 8, {
      outcome: fc.constantFrom('succeeded', 'succeeded', 'lostRequest', 'lostResponse'),
      requestIndex: fc.nat(5),
    }),
    createStepArbitrary('fireTimers', 2),
    createStepArbitrary('setOnline', 2, { isOnline: fc.boolean() }),
    createStepArbitrary('setDiskFull', 2, { isDiskFull: fc.boolean() }),
    createStepArbitrary('scheduleKill', 2, { operationCount: fc.nat(4) }),
    createStepArbitrary('restart', 1),
  ),
  { maxLength: 60, size: 'max' },
);

/** A message carries the index of its step, as its text or as the id of its image. */
function getStepIndex({ content }) {
  return Number(content.body.text ?? content.body.media.id);
}

/** Runs `steps`, then removes every fault. Returns the indexes of the messages that the outbox accepted. */
async function runSchedule(steps) {
  const simulation = new OutboxSimulation();
  mockSimulation = simulation;
  simulation.isRefused = (message) => steps[getStepIndex(message)].isRefused;
  const acceptedIndexes = [];
  const failedIndexes = new Set();

  async function restartApp() {
    await simulation.restartApp();
    simulation.outbox.store.subscribe(({ entries, failedIds }) =>
      entries
        .filter(({ id }) => failedIds.includes(id))
        .forEach((entry) => failedIndexes.add(getStepIndex(entry))),
    );
  }

  const handlers = {
    send({ chatId, kind }, index) {
      const id = String(index);
      const content =
        kind === 'text' ? createTextContent(id) : { kind, body: { media: createLocalMedia({ id }) } };
      return simulation.outbox.enqueueMessage(chatId, content).then(
        () => acceptedIndexes.push(index),
        (error) => expect(error.code).toBe('common/STORAGE_FAILED'),
      );
    },
    completeRequest: ({ outcome, requestIndex }) => simulation.completeRequest(outcome, requestIndex),
    fireTimers: () => jest.runOnlyPendingTimers(),
    setOnline: ({ isOnline }) => simulation.deviceStatus.setState({ isOnline }),
    setDiskFull: ({ isDiskFull }) => Object.assign(simulation.fileStore, { isDiskFull }),
    scheduleKill: ({ operationCount }) => simulation.fileStore.scheduleKill(operationCount),
    restart: restartApp,
  };

  await restartApp();
  for (const [index, step] of steps.entries()) {
    await handlers[step.type](step, index);
    await jest.advanceTimersByTimeAsync(0);
    if (simulation.fileStore.isKilled) await restartApp();
  }

  simulation.fileStore.scheduleKill(Infinity);
  simulation.fileStore.isDiskFull = false;
  simulation.deviceStatus.setState({ isOnline: true });
  await simulation.runUntilIdle();
  simulation.stopApp();
  return { simulation, acceptedIndexes, failedIndexes };
}

test('under any schedule of faults no accepted message is lost, duplicated or reordered', () =>
  fc.assert(
    fc.asyncProperty(scheduleArbitrary, async (steps) => {
      const { simulation, acceptedIndexes, failedIndexes } = await runSchedule(steps);

      const { entries, failedIds } = simulation.outbox.store.getState();
      const indexes = [...simulation.storedMessages, ...entries].map(getStepIndex);
      expect(indexes).toEqual(expect.arrayContaining(acceptedIndexes));
      expect(new Set(indexes).size).toBe(indexes.length);

      // Only what the server refuses remains in the outbox, marked for the user.
      expect(entries.filter((entry) => !steps[getStepIndex(entry)].isRefused)).toEqual([]);
      expect(failedIds).toHaveLength(entries.length);

      // Only a message that has failed can be delivered out of order.
      for (const chatId of CHAT_IDS) {
        const deliveryOrder = simulation.storedMessages
          .filter((message) => message.chatId === chatId)
          .map(getStepIndex)
          .filter((index) => !failedIndexes.has(index));
        expect(deliveryOrder).toEqual(deliveryOrder.toSorted((left, right) => left - right));
      }
    }),
    PROPERTY_OPTIONS,
  ));
