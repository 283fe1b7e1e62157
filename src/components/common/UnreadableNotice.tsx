import type { ReactElement } from 'react';
import { formatCount } from '../../helpers/format/formatCount';
import { Notice } from './Notice';

type Props = { count: number; singular: string; plural?: string };

/** Reports stored records that could not be read. */
export function UnreadableNotice({ count, singular, plural }: Props): ReactElement | null {
  if (count === 0) return null;
  return (
    <Notice
      tone="accent"
      title={`${formatCount(count, singular, plural)} can’t be opened`}
      message="Nothing was deleted, and everything else is fine."
    />
  );
}
