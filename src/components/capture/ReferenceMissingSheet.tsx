import type { ReactElement } from 'react';
import { getReferenceLabel } from '../../helpers/format/scanLabels';
import type { ScanSetup } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { PlacementCard } from '../scale/PlacementCard';

type Props = {
  isVisible: boolean;
  setup: ScanSetup;
  onClose: () => void;
  onRetake: () => void;
  onChangeReference: () => void;
};

export function ReferenceMissingSheet(props: Props): ReactElement {
  const { isVisible, setup, onClose, onRetake, onChangeReference } = props;
  return (
    <Sheet
      isVisible={isVisible}
      title={`Take one with the ${getReferenceLabel(setup).toLowerCase()}`}
      onClose={onClose}
      actions={
        <>
          <Button label="Take a new photo" variant="accent" onPress={onRetake} />
          <Button label="It shows another reference" variant="text" onPress={onChangeReference} />
        </>
      }
    >
      <AppText color="textSecondary">
        Without something for scale, the answer can only be NOT SURE. Nothing was sent, and no check
        was used.
      </AppText>
      <PlacementCard mode={setup.mode} scaleRef={setup.scaleRef} />
    </Sheet>
  );
}
