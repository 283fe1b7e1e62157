import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../helpers/accessibility/useAnnouncement';
import { spacing } from '../../styles/tokens';
import { IconTile } from '../common/IconTile';
import { PageTitle } from '../common/PageTitle';
import { Screen } from '../common/Screen';
import { FrameCorners } from './FrameCorners';

const FRAME_HEIGHT_FRACTION = 0.21;

type Props = {
  header: ReactNode;
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
};

/** Replaces the camera with the reason that there is no photo, and what to do next. */
export function CaptureMessage({ header, icon, title, message, children }: Props): ReactElement {
  const side = Math.round(useWindowDimensions().height * FRAME_HEIGHT_FRACTION);
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen header={header} footer={children} contentStyle={styles.content}>
      <View style={[styles.frame, { width: side, height: side }]}>
        <IconTile icon={icon} tone="solidAccent" size={side * 0.55} isRound />
        <FrameCorners side={side} />
      </View>
      <PageTitle title={title} subtitle={message} isCentered />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xxl, paddingTop: spacing.md },
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
