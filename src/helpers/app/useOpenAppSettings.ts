import { useServices, useStores } from './appContext';

export function useOpenAppSettings(): () => void {
  const { links } = useServices();
  const { toast } = useStores();
  return () => {
    links
      .openAppSettings()
      .catch(() => toast.show('Couldn’t open Settings. Open it from your home screen.'));
  };
}
