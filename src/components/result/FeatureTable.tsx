import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInches, formatMillimeters } from '../../helpers/format/formatLength';
import { CALL_LABELS, MODE_FEATURE_NAMES } from '../../helpers/result/featureText';
import { getModelColumns, type ModelColumn } from '../../helpers/result/modelReadings';
import { spacing } from '../../styles/tokens';
import type { FeatureSet, Scan } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { RowGroup } from '../common/Card';
import { Section } from '../common/Section';
import { VERDICT_APPEARANCES } from '../common/verdictAppearance';
import { FeatureRow, NO_ANSWER_LABEL } from './FeatureRow';
import { GLYPH_COLUMN_WIDTH, TableRow } from './TableRow';
import { TRAIT_APPEARANCES, TraitMark } from './TraitMark';

type ValueRowProps = {
  title: string;
  columns: ModelColumn[];
  getValue: (features: FeatureSet) => string;
  renderValue: (value: string, features: FeatureSet) => ReactElement;
};

function MutedText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="footnote" color="textSecondary" isCentered>
      {text}
    </AppText>
  );
}

function ValueRow({ title, columns, getValue, renderValue }: ValueRowProps): ReactElement {
  const descriptions = columns.map(
    ({ name, features }) => `${name}: ${features ? getValue(features) : NO_ANSWER_LABEL}`,
  );
  return (
    <TableRow
      title={title}
      accessibilityLabel={[title, ...descriptions].join('. ')}
      cells={columns.map(({ features }) =>
        features ? renderValue(getValue(features), features) : <MutedText text={NO_ANSWER_LABEL} />,
      )}
    />
  );
}

function getLengthText({ lengthMm }: FeatureSet): string {
  return lengthMm === null ? 'Not measured' : formatMillimeters(lengthMm);
}

function renderLength(text: string, { lengthMm }: FeatureSet): ReactElement {
  if (lengthMm === null) return <MutedText text={text} />;
  return (
    <>
      <AppText variant="label" isCentered>
        {text}
      </AppText>
      <MutedText text={formatInches(lengthMm)} />
    </>
  );
}

function HeaderRow({ columns }: { columns: ModelColumn[] }): ReactElement {
  return (
    <TableRow
      glyphs={[CALL_LABELS.termite, CALL_LABELS.ant].map((label) => (
        <View key={label} style={styles.glyphHeader}>
          <AppText variant="footnote" color="textSecondary" maxFontScale={1}>
            {label}
          </AppText>
        </View>
      ))}
      cells={columns.map(({ name }) => (
        <AppText variant="label">{name}</AppText>
      ))}
    />
  );
}

function Legend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {(['termite', 'ant', 'unseen'] as const).map((trait) => (
        <View key={trait} style={styles.legendItem}>
          <TraitMark trait={trait} size={16} />
          <AppText variant="footnote" color="textSecondary">
            {TRAIT_APPEARANCES[trait].label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function FeatureTable({ scan }: { scan: Scan }): ReactElement {
  const columns = getModelColumns(scan);
  const isVerdictDefinite = scan.verdict !== 'NOT_SURE';
  // Beside NOT SURE, a colored answer would read as a verdict.
  const answerTone = isVerdictDefinite ? VERDICT_APPEARANCES[scan.verdict].tone : 'neutral';
  return (
    <Section title="What each model saw">
      <RowGroup>
        <HeaderRow columns={columns} />
        {MODE_FEATURE_NAMES[scan.mode].map((feature) => (
          <FeatureRow
            key={feature}
            feature={feature}
            columns={columns}
            isVerdictDefinite={isVerdictDefinite}
          />
        ))}
        <ValueRow
          title="Length"
          columns={columns}
          getValue={getLengthText}
          renderValue={renderLength}
        />
        <ValueRow
          title="Answer"
          columns={columns}
          getValue={({ call }) => CALL_LABELS[call]}
          renderValue={(label) => <Badge label={label} tone={answerTone} style={styles.answer} />}
        />
        <Legend />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  glyphHeader: { width: GLYPH_COLUMN_WIDTH, alignItems: 'center' },
  answer: { minWidth: 64, justifyContent: 'center', paddingHorizontal: 6 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
