import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { ServicesContext } from '../../helpers/app/appContext';
import { PhotoViewer } from './PhotoViewer';

function renderViewer(props: Partial<ComponentProps<typeof PhotoViewer>> = {}) {
  const photo = { uri: 'file:///tmp/photo.jpg', width: 1600, height: 800 };
  render(
    <ServicesContext value={createFakeServices()}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <NavigationContainer>
          <PhotoViewer photo={photo} onClose={jest.fn()} {...props} />
        </NavigationContainer>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
}

test('the viewer is closed while photo is null', () => {
  renderViewer({ photo: null });

  expect(screen.queryByTestId('photo')).toBeNull();
});

test('the Android back button closes the viewer', () => {
  const onClose = jest.fn();
  renderViewer({ onClose });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a missing file shows the placeholder', () => {
  renderViewer();

  fireEvent(screen.getByTestId('photo'), 'error');

  expect(screen.getByLabelText('Photo missing')).toBeOnTheScreen();
});

test('renderOverlay receives the size at which the photo fits the view', () => {
  const renderOverlay = jest.fn();
  renderViewer({ renderOverlay });

  fireEvent(screen.getByTestId('photo'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 700 } },
  });

  expect(renderOverlay).toHaveBeenLastCalledWith({ width: 400, height: 200 });
});
