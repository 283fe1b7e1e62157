import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useAnimatedTarget } from '../../helpers/animation/useAnimatedTarget';
import type { PlacedAnnotation } from '../../helpers/result/placeAnnotations';
import { durationsMs } from '../../styles/tokens';
import { AnnotationBox, AnnotationLabel, LeaderLine } from './AnnotationMarks';

/** A pile of wings would otherwise take seconds to appear. */
const MAX_STAGGER_INDEX = 5;

type ItemProps = { annotation: PlacedAnnotation; index: number };

function FadingAnnotation({ annotation, index }: ItemProps): ReactElement {
  const { kind, box, leader, label } = annotation;
  const opacity = useAnimatedTarget(1, {
    initialValue: 0,
    durationMs: durationsMs.photoBox,
    delayMs: durationsMs.verdict + Math.min(index, MAX_STAGGER_INDEX) * durationsMs.photoBoxStagger,
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
      {leader && <LeaderLine {...leader} />}
      {box && <AnnotationBox rect={box} kind={kind} isThin={!label} />}
      {label && <AnnotationLabel label={label} kind={kind} />}
    </Animated.View>
  );
}

type Props = { annotations: PlacedAnnotation[]; isVisible: boolean };

/** One model's marks. Both layers stay mounted, so that a switch cross-fades. */
export function AnnotationLayer({ annotations, isVisible }: Props): ReactElement {
  const opacity = useAnimatedTarget(isVisible ? 1 : 0, { durationMs: durationsMs.modelSwitch });
  return (
    <Animated.View
      testID="annotation-layer"
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      {annotations.map((annotation, index) => (
        <FadingAnnotation key={index} annotation={annotation} index={index} />
      ))}
    </Animated.View>
  );
}
