import { useNavigation } from '@react-navigation/native';
import { onboardingFinished } from '../store/onboarded';
import { settingsChanged } from '../store/settings';
import { useAppDispatch } from './useAppStore';

/** Leads to Home, on the chosen path if there is one. */
export function useFinishOnboarding(): (pathId?: string) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return pathId => {
    if (pathId) dispatch(settingsChanged({ path_id: pathId }));
    dispatch(onboardingFinished());
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
