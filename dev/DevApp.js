import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '../App';
import { darkTheme, lightTheme } from '../src/constants/theme';
import FakeNotificationTray from './services/FakeNotificationTray';
import FakePaymentSheet from './services/FakePaymentSheet';

/** The app, under stand-ins for the interface that the operating system and Stripe draw. */
const DevApp = ({ services }) => (
  <SafeAreaProvider>
    <App services={services} />
    <ThemeProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
      <FakeNotificationTray notifications={services.notifications} />
      <FakePaymentSheet payment={services.payment} />
    </ThemeProvider>
  </SafeAreaProvider>
);

export default DevApp;
