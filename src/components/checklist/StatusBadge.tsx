import type { ReactElement } from 'react';
import { STATUS_LABELS } from '../../helpers/checklist/signProgress';
import type { SignStatus } from '../../types/checklist';
import { Badge } from '../common/Badge';
import { STATUS_APPEARANCES } from './signAppearance';

type Props = { status: SignStatus };

export function StatusBadge({ status }: Props): ReactElement {
  return <Badge label={STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />;
}
