import Synthesiser from '@mhpdev/react-native-speech';
import { speech } from '../../src/device/phone/speech';

jest.mock('@mhpdev/react-native-speech', () => ({
  getAvailableVoices: jest.fn(),
  stop: jest.fn(),
  speak: jest.fn(),
}));

test('a word is read in Japanese', async () => {
  Synthesiser.getAvailableVoices.mockResolvedValue([{ language: 'ja-JP' }]);

  await speech.say('期待');

  expect(Synthesiser.speak).toHaveBeenCalledWith(
    '期待',
    expect.objectContaining({ language: 'ja-JP' }),
  );
});

test('a device with no Japanese voice says so', async () => {
  Synthesiser.getAvailableVoices.mockResolvedValue([]);

  await expect(speech.say('期待')).rejects.toThrow('no Japanese voice');
});
