import type { ReactElement } from 'react';
import { buildRect, padRect, projectRect } from '../../helpers/geometry/rectMath';
import { buildAnnotations } from '../../helpers/result/annotations';
import { getImageSize } from '../../helpers/result/modelReadings';
import { BOX_PADDING } from '../../helpers/result/placeAnnotations';
import type { Size } from '../../types/geometry';
import type { FeatureSet, Scan } from '../../types/scan';
import { PhotoViewer } from '../common/PhotoViewer';
import { AnnotationBox } from './AnnotationMarks';

type Props = { scan: Scan; uri: string | null; features: FeatureSet; onClose: () => void };

/** The whole photo, full screen, with one model's boxes. It is closed while `uri` is null. */
export function EvidenceViewer({ scan, uri, features, onClose }: Props): ReactElement {
  const image = getImageSize(scan);

  function renderBoxes(displaySize: Size): ReactElement[] {
    return buildAnnotations(scan, features).flatMap(({ kind, rect }, index) =>
      rect ? (
        <AnnotationBox
          key={index}
          kind={kind}
          isThin
          rect={padRect(projectRect(rect, image, buildRect(displaySize)), BOX_PADDING)}
        />
      ) : (
        []
      ),
    );
  }

  return (
    <PhotoViewer
      photo={uri === null ? null : { uri, ...image }}
      onClose={onClose}
      renderOverlay={renderBoxes}
    />
  );
}
