import './preview.css';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import App from '../App';
import { createExpoAudioPlayer } from '../src/adapters/audioPlayer';
import { captureThumbnail } from '../src/adapters/viewCapture';
import { FONTS } from '../src/constants/tokens';
import { createServices } from '../src/services/createServices';
import { ignoreInterruptedPlayback } from './browserAudio';
import { reportMouseAsFinger } from './browserMouse';
import { createBrowserStorage } from './browserStorage';
import { createScenarioAdapters } from './scenarioAdapters';

const scenarioNames = new URLSearchParams(window.location.search)
  .get('scenario')
  ?.split(',');

ignoreInterruptedPlayback();
loadAsync({
  [FONTS.display]: require('../assets/fonts/RedditSans-ExtraBold.ttf'),
  [FONTS.body]: require('../assets/fonts/RedditSans-Medium.ttf'),
});

const services = createServices({
  createAudioPlayer: createExpoAudioPlayer,
  captureThumbnail,
  // The preview has no splash screen.
  hideSplash: () => {},
  ...(scenarioNames
    ? createScenarioAdapters(scenarioNames)
    : createBrowserStorage()),
});

reportMouseAsFinger(services.touchMonitor);

const PreviewApp = () => <App services={services} />;

registerRootComponent(PreviewApp);
