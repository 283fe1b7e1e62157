import { captureState } from './support/captureState';

captureState('home-first-launch', ({ preview }) => preview.openApp());

captureState('home-premium', ({ preview }) => preview.openApp({ isPremium: true }));
