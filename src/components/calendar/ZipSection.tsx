import type { ReactElement } from 'react';
import { Section } from '../common/Section';
import { ZipCard } from './ZipCard';

export function ZipSection(): ReactElement {
  return (
    <Section title="Your area">
      <ZipCard />
    </Section>
  );
}
