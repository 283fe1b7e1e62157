import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import { useOpenUrl } from '../../helpers/app/useOpenUrl';
import { buildInspectorSearchUrl } from '../../helpers/inspector/buildInspectorSearchUrl';
import { Button, type ButtonVariant } from './Button';

type Props = { variant?: ButtonVariant };

export function InspectorButton({ variant }: Props): ReactElement {
  const zip = useStore(useStores().location, (state) => state.location?.zip ?? null);
  const openUrl = useOpenUrl();
  return (
    <Button
      label="Find a licensed inspector"
      variant={variant}
      trailingIcon={ExternalLink}
      onPress={() => openUrl(buildInspectorSearchUrl(zip))}
    />
  );
}
