import { createSimulatedClock } from '@drawbar/testing/simulatedClock';

import { createMessageQueue } from './createMessageQueue';

const MESSAGES = [1, 2, 3, 4, 5];

/** Creates a queue whose messages each take `workMs` of the thread. */
function createQueue(workMs) {
  const clock = createSimulatedClock();
  const handledMessages = [];
  const getMonotonicMs = () => clock.getMonotonicMs() + workMs * handledMessages.length;
  const terminal = {
    clock: { ...clock, getMonotonicMs },
    runAction: (action) => action(),
    display: { refresh: jest.fn() },
    macroBudget: { reset: jest.fn() },
  };
  const queue = createMessageQueue(terminal, {
    handleMessage: (message) => handledMessages.push(message),
    isBlocked: () => false,
  });
  MESSAGES.forEach(queue.addMessage);
  return { clock, queue, handledMessages };
}

test('cheap messages are handled at once', () => {
  expect(createQueue(1).handledMessages).toEqual(MESSAGES);
});

test('the messages after an expensive one wait', () => {
  expect(createQueue(50).handledMessages).toEqual([1]);
});

test('waiting messages are handled later, in order', () => {
  const { clock, handledMessages } = createQueue(50);
  clock.advance(1000);
  expect(handledMessages).toEqual(MESSAGES);
});

test('a pause of the whole app delays the next message by a second at most', () => {
  const { clock, handledMessages } = createQueue(60000);
  clock.advance(1000);
  expect(handledMessages).toEqual([1, 2]);
});

test('dropped messages are never handled', () => {
  const { clock, queue, handledMessages } = createQueue(50);
  queue.dropMessages();
  clock.advance(1000);
  expect(handledMessages).toEqual([1]);
});
