import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { spacing } from '../../styles/tokens';
import { FREE_SCAN_LIMIT } from '../../types/entitlement';
import { FREE_RETRY_MINUTES } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

type Props = { onPress: () => void };

function describeRetakeCost(isPremium: boolean, freeScansLeft: number): string {
  if (isPremium) return 'Retakes are unlimited with Premium.';
  if (freeScansLeft === 0) return 'Your free checks are used up. A retake needs Premium.';
  return `A retake uses a check. You have ${freeScansLeft} of ${FREE_SCAN_LIMIT} left.`;
}

function CostCaption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="footnote" color="textSecondary" isCentered>
      {text}
    </AppText>
  );
}

export function RetakeAction({ onPress }: Props): ReactElement {
  const { isPremium, freeScansLeft } = useEntitlement();
  return (
    <View style={styles.action}>
      <Button label="Retake photo" icon={Camera} onPress={onPress} />
      <CostCaption text={describeRetakeCost(isPremium, freeScansLeft)} />
    </View>
  );
}

/** Sends the same photo again after one model failed. */
export function RetryAction({ onPress }: Props): ReactElement {
  const { isPremium } = useEntitlement();
  return (
    <View style={styles.action}>
      <Button label="Try again" icon={RotateCw} onPress={onPress} />
      {!isPremium && (
        <CostCaption text={`It’s free within ${FREE_RETRY_MINUTES} minutes of your check.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ action: { gap: spacing.sm } });
