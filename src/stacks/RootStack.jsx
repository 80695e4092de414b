import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../constants/routes';
import { COLORS } from '../constants/tokens';
import GalleryScreen from '../screens/gallery/GalleryScreen';
import PaintingScreen from '../screens/gallery/PaintingScreen';
import HomeScreen from '../screens/home/HomeScreen';
import LookScreen from '../screens/look/LookScreen';
import MatchScreen from '../screens/match/MatchScreen';
import PaintScreen from '../screens/paint/PaintScreen';
import PickerScreen from '../screens/picker/PickerScreen';
import PrivacyScreen from '../screens/privacy/PrivacyScreen';
import ProgressScreen from '../screens/progress/ProgressScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TraceScreen from '../screens/trace/TraceScreen';
import NavigationGuard from './components/NavigationGuard';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  title: 'Alphapea',
  headerShown: false,
  animation: 'fade',
  animationDuration: 200,
  contentStyle: { backgroundColor: COLORS.cream },
  // The iOS swipe-back gesture would take over a stroke.
  gestureEnabled: false,
  statusBarHidden: true,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
};

const renderNavigationGuard = props => <NavigationGuard {...props} />;

const RootStack = () => (
  <NavigationContainer>
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      layout={renderNavigationGuard}
    >
      <Stack.Screen name={ROUTES.home} component={HomeScreen} />
      <Stack.Screen name={ROUTES.picker} component={PickerScreen} />
      <Stack.Screen name={ROUTES.look} component={LookScreen} />
      <Stack.Screen name={ROUTES.trace} component={TraceScreen} />
      <Stack.Screen name={ROUTES.paint} component={PaintScreen} />
      <Stack.Screen name={ROUTES.match} component={MatchScreen} />
      <Stack.Screen name={ROUTES.gallery} component={GalleryScreen} />
      <Stack.Screen name={ROUTES.painting} component={PaintingScreen} />
      <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
      <Stack.Screen name={ROUTES.progress} component={ProgressScreen} />
      <Stack.Screen name={ROUTES.privacy} component={PrivacyScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);

export default RootStack;
