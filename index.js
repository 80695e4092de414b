import 'expo';
import { AppRegistry } from 'react-native';
import App from './App';
import {
  configureAudioSession,
  createExpoAudioPlayer,
} from './src/adapters/audioPlayer';
import { excludeDataFromBackup } from './src/adapters/backupExclusion';
import { createMmkvStore } from './src/adapters/mmkvStore';
import { hideSplash } from './src/adapters/splash';
import { createThumbnailFiles } from './src/adapters/thumbnailFiles';
import { captureThumbnail } from './src/adapters/viewCapture';
import { createServices } from './src/services/createServices';

configureAudioSession();
excludeDataFromBackup();

const services = createServices({
  settingsStore: createMmkvStore('settings'),
  paintingStore: createMmkvStore('paintings'),
  thumbnailFiles: createThumbnailFiles(),
  createAudioPlayer: createExpoAudioPlayer,
  captureThumbnail,
  hideSplash,
});

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent('Alphapea', () => PhoneApp);
