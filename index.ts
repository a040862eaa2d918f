import { registerRootComponent } from 'expo';
import App from './App';
import { launch } from '@Stores/accountStore';

// The database opens while the fonts load and React starts.
void launch();
registerRootComponent(App);
