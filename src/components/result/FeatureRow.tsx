import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FEATURE_LABELS, FEATURE_VALUE_LABELS } from '../../helpers/result/featureText';
import type { ModelColumn } from '../../helpers/result/modelReadings';
import { useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { TONES } from '../../styles/tones';
import { FEATURE_TRAITS, type FeatureName } from '../../types/feature';
import { AppText } from '../common/AppText';
import { FEATURE_GLYPHS } from '../common/featureGlyphs';
import { Illustration } from '../common/Illustration';
import { GLYPH_COLUMN_WIDTH, TableRow } from './TableRow';
import { TRAIT_APPEARANCES, TraitMark } from './TraitMark';

export const NO_ANSWER_LABEL = 'No answer';

const GLYPH_TONES = { termite: TONES.danger, ant: TONES.success };

type GlyphProps = { feature: FeatureName; trait: 'termite' | 'ant'; isHighlighted: boolean };

function Glyph({ feature, trait, isHighlighted }: GlyphProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = GLYPH_TONES[trait];
  return (
    <View style={[styles.glyphTile, isHighlighted && { backgroundColor: colors[fill] }]}>
      <Illustration
        source={FEATURE_GLYPHS[feature][trait]}
        tint={isHighlighted ? content : 'textSecondary'}
        style={styles.glyph}
      />
    </View>
  );
}

function describeCell({ name, features }: ModelColumn, feature: FeatureName): string {
  if (!features) return `${name}: ${NO_ANSWER_LABEL}`;
  const value = features[feature];
  const text = `${name}: ${FEATURE_VALUE_LABELS[value]}`;
  return value === 'unseen' ? text : `${text}, ${TRAIT_APPEARANCES[FEATURE_TRAITS[value]].label}`;
}

type Props = { feature: FeatureName; columns: ModelColumn[]; isVerdictDefinite: boolean };

export function FeatureRow({ feature, columns, isVerdictDefinite }: Props): ReactElement {
  const values = columns.map(({ features }) => features?.[feature]);
  const title = FEATURE_LABELS[feature];
  return (
    <TableRow
      title={title}
      hasFilledCells
      accessibilityLabel={[title, ...columns.map((column) => describeCell(column, feature))].join(
        '. ',
      )}
      glyphs={(['termite', 'ant'] as const).map((trait) => (
        <Glyph
          key={trait}
          feature={feature}
          trait={trait}
          isHighlighted={
            isVerdictDefinite && values.some((value) => value && FEATURE_TRAITS[value] === trait)
          }
        />
      ))}
      cells={values.map((value) => (
        <>
          {value && <TraitMark trait={FEATURE_TRAITS[value]} />}
          <AppText
            variant="label"
            color={value && value !== 'unseen' ? 'textPrimary' : 'textSecondary'}
            isCentered
          >
            {value ? FEATURE_VALUE_LABELS[value] : NO_ANSWER_LABEL}
          </AppText>
        </>
      ))}
    />
  );
}

const styles = StyleSheet.create({
  glyphTile: {
    width: GLYPH_COLUMN_WIDTH,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  glyph: { width: 34, height: 34 },
});
