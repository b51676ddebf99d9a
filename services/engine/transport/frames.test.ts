import fc from 'fast-check';

import { createFrameReader, createFrameWriter } from './frames';

function channel() {
  const frames = [];
  const received = [];
  const read = createFrameReader((message) => received.push(message));
  const write = createFrameWriter((frame) => {
    frames.push(frame);
    read(frame);
  });
  return { write, frames, received };
}

test('any text crosses unchanged, as ASCII', () => {
  const nasty = fc.constantFrom('\u2028', '</script>', '\ud83d', '😀', '\\', '"', '\0', '×');
  fc.assert(
    fc.property(fc.string({ unit: fc.oneof(nasty, fc.string({ unit: 'binary' })) }), (text) => {
      const { write, frames, received } = channel();
      write({ text });
      expect(received).toEqual([{ text }]);
      expect(frames.join('')).toMatch(/^[ -~]*$/);
    }),
  );
});

test('a long message is cut into frames', () => {
  const { write, frames, received } = channel();
  const output = '😀'.repeat(100_000);
  write({ output });
  expect(frames.map((frame) => frame.length <= 512 * 1024 + 1)).toEqual([true, true, true]);
  expect(received[0].output === output).toBe(true);
});

test('a long expression is sent once, wherever it comes back', () => {
  const { write, frames, received } = channel();
  const long = '7'.repeat(50_000);
  const again = { input: { text: 'ans+1', ans: { expression: long } } };
  write({ input: { text: long } });
  write(again);
  expect(frames[1].length).toBeLessThan(200);
  expect(received[1]).toEqual(again);
  expect(again.input.ans.expression).toBe(long);
});

test('both ends forget long expressions in step', () => {
  const long = fc.nat(8).map((digit) => String(digit).repeat(5000));
  const message = fc.record({ text: long, ans: fc.record({ expression: long }) });
  fc.assert(
    fc.property(fc.array(message), (messages) => {
      const { write, received } = channel();
      messages.forEach(write);
      expect(received).toEqual(messages);
    }),
  );
});
