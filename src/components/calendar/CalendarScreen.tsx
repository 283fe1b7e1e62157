import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import { useNow } from '../../helpers/app/useNow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { CalendarIntro } from './CalendarIntro';
import { MonthStrip } from './MonthStrip';
import { PressureCard } from './PressureCard';
import { ReminderCard } from './ReminderCard';
import { ZipCard } from './ZipCard';

export function CalendarScreen(): ReactElement {
  const { location } = useStore(useStores().location);
  const now = useNow();
  return (
    <Screen header={<ScreenHeader title="Swarm calendar" />}>
      {location ? (
        <>
          <ZipCard />
          <PressureCard zone={location.zone} />
          <MonthStrip location={location} now={now} />
          <ReminderCard windows={location.speciesWindows} />
          <Notice
            icon={House}
            title="Indoor swarms can happen in any month"
            message="These months are for outdoor flights. Always check winged insects you find inside."
          />
        </>
      ) : (
        <CalendarIntro />
      )}
    </Screen>
  );
}
