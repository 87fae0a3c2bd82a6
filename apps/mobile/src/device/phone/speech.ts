import Synthesiser from '@mhpdev/react-native-speech';
import type { Speech } from '../services';

export const speech: Speech = {
  async say(text) {
    // With no Japanese voice the system would read kanji in Chinese, or stay silent.
    const voices = await Synthesiser.getAvailableVoices('ja');
    if (voices.length === 0) throw new Error('This device has no Japanese voice');

    await Synthesiser.stop();
    await Synthesiser.speak(text, { language: 'ja-JP', ducking: true });
  },
};
