import { fireEvent, screen } from '@testing-library/react-native';
import type { ChecklistEntry } from '../../src/types/checklist';
import { createChecklistServices } from './createChecklistServices';
import type { FakeServices } from './createFakeServices';
import { renderApp } from './renderApp';
import { pressControl } from './screenActions';

export async function openChecklist(services: FakeServices): Promise<void> {
  await renderApp({ services });
  await pressControl(/^Checklist/);
}

export async function openMudTubes(entries: ChecklistEntry[] = []): Promise<FakeServices> {
  const services = createChecklistServices(entries);
  await openChecklist(services);
  await pressControl(/^Mud tubes/);
  return services;
}

/** Opens the editor of a mud tubes `entry`, or of a new one. */
export async function openEditor(entry?: ChecklistEntry): Promise<FakeServices> {
  const services = await openMudTubes(entry && [entry]);
  await pressControl(entry ? /^Edit / : 'Add an entry');
  return services;
}

export function typeText(label: 'Location' | 'Note', text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
