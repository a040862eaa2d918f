// Runs in the page's head, before the first paint and apart from the app's bundle, so that even a
// broken release is replaced by the next one.
import { PALETTES } from '@Constants/Theme';
import { deviceTone } from '@Services/settings/deviceTone.web';
import { paintWindow } from '@Services/settings/paintWindow.web';
import { keepAppOffline } from './keepAppOffline';

// Browsers offer service workers only over HTTPS and on loopback.
if ('serviceWorker' in navigator) keepAppOffline(navigator.serviceWorker);

const tone = deviceTone.read();
paintWindow(Object.entries(PALETTES).find(([name]) => name === tone)?.[1] ?? PALETTES.cream);
