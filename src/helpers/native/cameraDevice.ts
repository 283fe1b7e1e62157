import { Platform } from 'react-native';
import type { CameraDevice, DeviceFilter } from 'react-native-vision-camera';
import type { CameraCapabilities } from '../../types/camera';

/**
 * On iOS only the multi-lens device switches to the ultra-wide lens when the subject is too close
 * for the main lens. Android's default camera is already the multi-lens one, and its lenses report
 * no type, so a filter would rank it last.
 */
export function getBackCameraFilter(): DeviceFilter | undefined {
  return Platform.OS === 'ios'
    ? { physicalDevices: ['ultra-wide-angle', 'wide-angle', 'telephoto'] }
    : undefined;
}

/** The device zoom that users read as 1×. iOS counts from the ultra-wide lens; Android does not. */
export function getWideLensZoom({ zoomLensSwitchFactors, physicalDevices }: CameraDevice): number {
  const [firstSwitchFactor] = zoomLensSwitchFactors;
  if (firstSwitchFactor === undefined) return 1;
  return physicalDevices.some(({ type }) => type === 'ultra-wide-angle') ? firstSwitchFactor : 1;
}

export function getCameraCapabilities(device: CameraDevice): CameraCapabilities {
  const wideLensZoom = getWideLensZoom(device);
  return {
    minZoom: device.minZoom / wideLensZoom,
    maxZoom: device.maxZoom / wideLensZoom,
    hasTorch: device.hasTorch,
  };
}
