import { useServices } from './useServices';
import { useToast } from './useToast';

const NO_VOICE = 'To listen, add a Japanese voice in your device’s settings.';

export function useSpeech(): (text: string) => void {
  const { speech } = useServices();
  const toast = useToast();
  return text => {
    speech.say(text).catch(() => toast(NO_VOICE));
  };
}
