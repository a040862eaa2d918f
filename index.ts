import { registerRootComponent } from 'expo';
import { launch } from '@Stores/accountStore';
import App from './App';

// The database opens while the fonts load and React starts.
void launch();
registerRootComponent(App);
