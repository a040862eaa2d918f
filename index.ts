import { registerRootComponent } from 'expo';
import { whenOnScreen } from '@Services/device/whenOnScreen';
// Loaded now, because Android hands it a reminder's events without showing any screen.
import '@Services/reminders/deviceNotifier';
import { launch } from '@Stores/accountStore';
import App from './App';

// The database opens while the fonts load and React starts.
whenOnScreen(launch);
registerRootComponent(App);
