import type { ReactElement } from 'react';
import { describeReason } from '../../helpers/result/reasonText';
import type { Scan } from '../../types/scan';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { REASON_ICONS } from './reasonIcons';

export function ReasonList({ scan }: { scan: Scan }): ReactElement {
  return (
    <Section title="Why we’re not sure">
      <RowGroup>
        {scan.reasonCodes.map((reasonCode) => {
          const { title, explanation } = describeReason(reasonCode, scan);
          return (
            <ListRow
              key={reasonCode}
              icon={REASON_ICONS[reasonCode]}
              tone="accent"
              title={title}
              description={explanation}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
