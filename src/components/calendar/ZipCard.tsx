import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card, useCardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { ZipForm } from './ZipForm';

/** The saved ZIP code and its place. A press turns it into the form. */
export function ZipCard(): ReactElement {
  const cardStyles = useCardStyles();
  const { isLargeText } = useTheme();
  const { location } = useStore(useStores().location);
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return (
      <Card>
        <ZipForm submitLabel="Save ZIP code" onClose={() => setIsEditing(false)} />
      </Card>
    );
  }
  const place = location && `${location.city}, ${location.state}`;
  const actionLabel = location ? 'Change' : 'Add';
  return (
    <Touchable
      label={location ? `Change ZIP code ${location.zip}, ${place}` : 'Add a ZIP code'}
      onPress={() => setIsEditing(true)}
      style={cardStyles.surface}
    >
      <ListRow
        icon={MapPin}
        title={place ?? 'No ZIP code yet'}
        description={location ? `ZIP code ${location.zip}` : 'For swarm dates near you'}
        trailing={
          isLargeText ? (
            <Icon icon={Pencil} color="primary" size={24} />
          ) : (
            <AppText variant="headline" color="primary">
              {actionLabel}
            </AppText>
          )
        }
      />
    </Touchable>
  );
}
