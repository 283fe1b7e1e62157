import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInches, formatMillimeters } from '../../helpers/format/formatLength';
import { CALL_LABELS, MODE_FEATURE_NAMES } from '../../helpers/result/featureText';
import { getModelColumns, type ModelColumn } from '../../helpers/result/modelReadings';
import { spacing } from '../../styles/tokens';
import type { FeatureSet, Scan } from '../../types/scan';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';
import { Section } from '../common/Section';
import { FeatureRow, NO_ANSWER_LABEL } from './FeatureRow';
import { GLYPH_COLUMN_WIDTH, TableRow } from './TableRow';
import { TRAIT_APPEARANCES, TraitMark } from './TraitMark';

type CellText = { value: string; detail?: string; isMuted?: boolean };

function getLengthText({ lengthMm }: FeatureSet): CellText {
  if (lengthMm === null) return { value: 'Not measured', isMuted: true };
  return { value: formatMillimeters(lengthMm), detail: formatInches(lengthMm) };
}

function getCallText({ call }: FeatureSet): CellText {
  return { value: CALL_LABELS[call] };
}

type TextRowProps = {
  title: string;
  columns: ModelColumn[];
  getText: (features: FeatureSet) => CellText;
};

function TextRow({ title, columns, getText }: TextRowProps): ReactElement {
  const cells = columns.map(({ name, features }): CellText & { name: string } => ({
    name,
    ...(features ? getText(features) : { value: NO_ANSWER_LABEL, isMuted: true }),
  }));
  return (
    <TableRow
      title={title}
      accessibilityLabel={[title, ...cells.map(({ name, value }) => `${name}: ${value}`)].join(
        '. ',
      )}
      cells={cells.map(({ value, detail, isMuted }) => (
        <>
          <AppText variant="label" color={isMuted ? 'textSecondary' : 'textPrimary'} isCentered>
            {value}
          </AppText>
          {detail !== undefined && (
            <AppText variant="footnote" color="textSecondary" isCentered>
              {detail}
            </AppText>
          )}
        </>
      ))}
    />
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
        <AppText variant="footnote" color="textSecondary">
          {name}
        </AppText>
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
  return (
    <Section title="What each model saw">
      <RowGroup>
        <HeaderRow columns={columns} />
        {MODE_FEATURE_NAMES[scan.mode].map((feature) => (
          <FeatureRow
            key={feature}
            feature={feature}
            columns={columns}
            isVerdictDefinite={scan.verdict !== 'NOT_SURE'}
          />
        ))}
        <TextRow title="Length" columns={columns} getText={getLengthText} />
        <TextRow title="Answer" columns={columns} getText={getCallText} />
        <Legend />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  // "Termite" is slightly wider than its column.
  glyphHeader: {
    width: GLYPH_COLUMN_WIDTH + 2 * spacing.xs,
    marginHorizontal: -spacing.xs,
    alignItems: 'center',
  },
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
