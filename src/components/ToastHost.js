import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import ToastMessage from './ToastMessage';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 148;

const TOAST_CONFIG = {
  message: ({ isVisible, text1, props, hide }) =>
    isVisible && <ToastMessage message={text1} action={props.action} onHide={hide} />,
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
};

export default ToastHost;
