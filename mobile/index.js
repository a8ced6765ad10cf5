import { registerRootComponent } from 'expo';
import '@services/alerts/background';
import { App } from './src/App';

registerRootComponent(App);
