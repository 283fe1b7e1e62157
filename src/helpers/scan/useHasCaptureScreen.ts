import { useNavigationState } from '@react-navigation/native';

/** Whether the stack holds the Capture screen, which keeps the user's original photo. */
export function useHasCaptureScreen(): boolean {
  return useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Capture'));
}
