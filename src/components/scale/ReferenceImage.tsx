import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import type { CoinType, ScaleRef } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Illustration } from '../common/Illustration';
import { REFERENCE_IMAGES } from './referenceImages';

/** The coin illustration is a penny, so the silver coins show their value. */
const SILVER_COIN_VALUES: Partial<Record<CoinType, string>> = {
  nickel: '5¢',
  dime: '10¢',
  quarter: '25¢',
};

type Props = { scaleRef: ScaleRef; coinType?: CoinType | null; size: number };

export function ReferenceImage({ scaleRef, coinType, size }: Props): ReactElement {
  const { colors } = useTheme();
  const square = { width: size, height: size };
  const coinValue = coinType && SILVER_COIN_VALUES[coinType];
  if (coinValue) {
    return (
      <View
        aria-hidden
        style={{
          ...square,
          justifyContent: 'center',
          borderRadius: radii.full,
          backgroundColor: colors.onHeaderSecondary,
        }}
      >
        <AppText variant="footnote" color="photoLabel" maxFontScale={1} isCentered>
          {coinValue}
        </AppText>
      </View>
    );
  }
  const rulerStyle = { transform: [{ rotate: '-22deg' }, { scale: 1.3 }] };
  return (
    <Illustration
      source={REFERENCE_IMAGES[scaleRef]}
      style={[square, scaleRef === 'ruler' && rulerStyle]}
    />
  );
}
