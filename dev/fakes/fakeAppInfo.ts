import type { AppInfo } from '../../src/types/services';

export const FAKE_APP_INFO: AppInfo = {
  version: '1.0.0',
  termsUrl: 'https://swarmlens.example/terms',
  privacyUrl: 'https://swarmlens.example/privacy',
};
