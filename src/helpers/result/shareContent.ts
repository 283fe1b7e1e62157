import { format } from 'date-fns/format';
import type { Scan, ScanMode } from '../../types/scan';
import type { ShareContent } from '../../types/services';
import { formatInches, formatMillimeters } from '../format/formatLength';
import { DISCLAIMER, MODE_LABELS, VERDICT_LABELS } from '../format/scanLabels';
import {
  CALL_LABELS,
  FEATURE_LABELS,
  FEATURE_VALUE_LABELS,
  MODE_FEATURE_NAMES,
} from './featureText';
import { getModelColumns, type ModelColumn } from './modelReadings';
import { describeReason } from './reasonText';
import { getReferenceNoun } from './tipText';

/** For example "January 10, 2027 at 12:00 PM", in local time. */
export function formatScanDate({ createdAt }: Scan): string {
  return format(createdAt, "MMMM d, yyyy 'at' h:mm a");
}

function formatLengthWithInches(lengthMm: number): string {
  return `${formatMillimeters(lengthMm)} (${formatInches(lengthMm)})`;
}

function describeModel({ name, features }: ModelColumn, mode: ScanMode): string {
  if (!features) return `${name}: No answer`;
  const { call, lengthMm } = features;
  return [
    `${name}: ${CALL_LABELS[call]}`,
    ...MODE_FEATURE_NAMES[mode].map(
      (feature) => `- ${FEATURE_LABELS[feature]}: ${FEATURE_VALUE_LABELS[features[feature]]}`,
    ),
    `- Length: ${lengthMm === null ? 'Not measured' : formatLengthWithInches(lengthMm)}`,
  ].join('\n');
}

/** `photoUri` is null when the photo's file is missing. */
export function buildShareContent(scan: Scan, photoUri: string | null): ShareContent {
  const { verdict, mode, reasonCodes, estLengthMm, createdAt } = scan;
  const title = `Swarmlens result: ${VERDICT_LABELS[verdict]}`;
  const overview = [
    title,
    `${MODE_LABELS[mode]} checked by two AI vision models on ${formatScanDate(scan)}`,
    ...(verdict === 'FLYING_ANT' ? ['This doesn’t rule out termites elsewhere in the house.'] : []),
    ...reasonCodes.map((reasonCode) => describeReason(reasonCode, scan).explanation),
    ...(estLengthMm === null
      ? []
      : [
          `Estimated length: ${formatLengthWithInches(estLengthMm)}, measured against a ${getReferenceNoun(scan)}`,
        ]),
  ];
  const models = getModelColumns(scan).map((column) => describeModel(column, mode));
  const fileName = `swarmlens-${format(createdAt, 'yyyy-MM-dd')}.jpg`;
  return {
    title,
    message: [overview.join('\n'), ...models, DISCLAIMER].join('\n\n'),
    attachments: photoUri === null ? [] : [{ uri: photoUri, fileName }],
  };
}
