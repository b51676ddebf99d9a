import * as Speech from 'expo-speech';

import { readAloud } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

async function* phrases() {
  yield* ['1 2', '3 4'];
}

beforeEach(jest.resetAllMocks);

test('phrases are read in turn, with a language code that both phones know', async () => {
  Speech.speak.mockImplementation((_, { onDone }) => onDone());
  await readAloud(phrases(), 'it').finished;
  const options = expect.objectContaining({ language: 'it', useApplicationAudioSession: false });
  expect(Speech.speak.mock.calls).toEqual([
    ['1 2', options],
    ['3 4', options],
  ]);
});

test('a voice that the system stops ends the reading', async () => {
  Speech.speak.mockImplementation((_, { onStopped }) => onStopped());
  await readAloud(phrases(), 'en').finished;
  expect(Speech.speak).toHaveBeenCalledTimes(1);
});
