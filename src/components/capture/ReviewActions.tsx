import type { ReactElement } from 'react';
import type { CaptureEvent, DraftState, RenderFailure } from '../../helpers/capture/captureState';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { getReferenceLabel } from '../../helpers/format/scanLabels';
import type { ScanSetup } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Columns } from '../common/Columns';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { Footnote } from '../common/Footnote';
import { Notice } from '../common/Notice';

const RENDER_FAILURE_MESSAGES: Record<RenderFailure, string> = {
  render_failed: 'Couldn’t prepare this photo. The file may be damaged, or your storage is full.',
  too_large: 'This photo is over 4 MB even when compressed. Zoom in closer, or retake it.',
};

type Props = {
  setup: ScanSetup;
  state: DraftState;
  onEvent: (event: CaptureEvent) => void;
  onUse: () => void;
};

/** Use and Retake. For a gallery photo, the question about the reference comes first. */
export function ReviewActions({ setup, state, onEvent, onUse }: Props): ReactElement {
  const { isPremium } = useEntitlement();

  if (state.status === 'confirming_reference' || state.status === 'reference_missing') {
    const sendAnswer = (isVisible: boolean): void =>
      onEvent({ type: 'reference_answered', isVisible });
    return (
      <>
        <AppText variant="titleSmall" role="heading" isCentered>
          {`Is the ${getReferenceLabel(setup).toLowerCase()} in this photo?`}
        </AppText>
        <Columns>
          <Button label="No" variant="secondary" onPress={() => sendAnswer(false)} />
          <Button label="Yes" variant="accent" onPress={() => sendAnswer(true)} />
        </Columns>
      </>
    );
  }

  const renderFailure = state.status === 'reviewing' ? state.renderFailure : null;
  return (
    <>
      {renderFailure && <Notice tone="danger" message={RENDER_FAILURE_MESSAGES[renderFailure]} />}
      {!renderFailure && !isPremium && (
        <Footnote text="A NOT SURE result also uses a free check." isCentered />
      )}
      <Columns>
        <Button label="Retake" variant="secondary" onPress={() => onEvent({ type: 'reset' })} />
        <Button
          label="Use"
          variant="accent"
          isBusy={state.status === 'rendering'}
          onPress={onUse}
        />
      </Columns>
      <DoubleTapGuard />
    </>
  );
}
