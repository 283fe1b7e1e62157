import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../helpers/accessibility/useAnnouncement';
import { createThemedStyles } from '../../styles/theme';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { useIsShortWindow } from '../../styles/useIsShortWindow';
import { AppText } from '../common/AppText';
import { PhotoImage } from '../common/PhotoImage';
import { Screen } from '../common/Screen';

export const STATUS_BADGE_SIZE = 62;

const BADGE_RING_WIDTH = 7;
const MIN_PHOTO_HEIGHT_FRACTION = 0.17;

type Props = {
  header: ReactNode;
  photoUri: string;
  /** STATUS_BADGE_SIZE wide, on the photo's lower edge. */
  badge: ReactNode;
  title: string;
  detail: string;
  footer: ReactNode;
  children?: ReactNode;
};

/** The user's photo, which takes the free height, above the status of its scan. */
export function ScanStatusLayout(props: Props): ReactElement {
  const { header, photoUri, badge, title, detail, footer, children } = props;
  const styles = useStyles();
  const isShort = useIsShortWindow();
  const { width, height } = useWindowDimensions();
  useAnnouncement(`${title}. ${detail}`);
  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <PhotoImage
        uri={photoUri}
        style={[
          styles.photo,
          { minHeight: height * MIN_PHOTO_HEIGHT_FRACTION, maxHeight: width - 2 * SCREEN_MARGIN },
        ]}
      />
      <View style={styles.badge}>{badge}</View>
      <View style={styles.text}>
        <AppText variant={isShort ? 'title' : 'display'} role="heading" isCentered>
          {title}
        </AppText>
        <AppText
          variant={isShort ? 'caption' : 'body'}
          color="textSecondary"
          isCentered
          style={styles.detail}
        >
          {detail}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  content: { justifyContent: 'center' },
  photo: { flexGrow: 1, borderRadius: radii.photo },
  badge: {
    alignSelf: 'center',
    width: STATUS_BADGE_SIZE + 2 * BADGE_RING_WIDTH,
    height: STATUS_BADGE_SIZE + 2 * BADGE_RING_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -(STATUS_BADGE_SIZE / 2 + BADGE_RING_WIDTH + spacing.md),
    marginBottom: -spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  text: { gap: spacing.xs, marginBottom: spacing.xs },
  detail: { paddingHorizontal: isLargeText ? 0 : spacing.lg },
}));
