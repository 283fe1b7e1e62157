import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { NextWindowCard } from '../calendar/NextWindowCard';
import { ChecklistTile } from '../checklist/ChecklistTile';
import { Columns } from '../common/Columns';
import { Screen } from '../common/Screen';
import { HistoryTile } from '../history/HistoryTile';
import type { ScreenProps } from '../screenProps';
import { HomeHeader } from './HomeHeader';
import { HomeHero } from './HomeHero';
import { ScanActionCard } from './ScanActionCard';
import { ToolTile } from './ToolTile';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  return (
    <Screen header={<HomeHeader />} hero={<HomeHero />} isStatusBarOverDark>
      <Columns>
        <ScanActionCard mode="insect" />
        <ScanActionCard mode="wings" />
      </Columns>
      <NextWindowCard />
      <Columns>
        <ChecklistTile />
        <ToolTile
          icon={CalendarDays}
          title="Calendar"
          caption="When they fly"
          onPress={() => navigation.navigate('Calendar')}
        />
      </Columns>
      <Columns>
        <HistoryTile />
        <ToolTile
          icon={BookOpen}
          title="Guidance"
          caption="Next steps"
          onPress={() => navigation.navigate('Guidance')}
        />
      </Columns>
    </Screen>
  );
}
