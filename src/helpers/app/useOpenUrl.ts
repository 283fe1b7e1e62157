import { useServices, useStores } from './appContext';

export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  const { toast } = useStores();
  return (url) => {
    links.openUrl(url).catch(() => toast.show('Couldn’t open the link. Is a browser installed?'));
  };
}
