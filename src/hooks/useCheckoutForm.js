import { useNavigation } from '@react-navigation/native';
import { object, string } from 'yup';

import { showToast } from '../services/toast';
import { useApiForm } from './useApiForm';
import { useCheckoutMutation } from './useCheckoutMutation';

const INITIAL_VALUES = { shipTo: { name: '', line1: '', line2: '', city: '', state: '', zip: '' } };

// The server checks and normalizes the state and the ZIP code.
const VALIDATION_SCHEMA = object({
  shipTo: object({
    name: string().trim().required('Enter the name for the package.'),
    line1: string().trim().required('Enter the street address.'),
    city: string().trim().required('Enter the city.'),
    state: string().trim().required('Enter the state.'),
    zip: string().trim().required('Enter the zip code.'),
  }),
});

/** The address form. Submitting it orders and pays for `lines`. */
export const useCheckoutForm = (lines) => {
  const navigation = useNavigation();
  const checkoutMutation = useCheckoutMutation();

  return useApiForm({
    initialValues: INITIAL_VALUES,
    validationSchema: VALIDATION_SCHEMA,
    onSubmit: async ({ shipTo }) => {
      const order = await checkoutMutation.mutateAsync({ lines, shipTo });
      if (order.status === 'cancelled') {
        showToast('Payment cancelled. You haven’t been charged.');
        return;
      }
      const [tabsRoute] = navigation.getState().routes;
      const confirmationRoute = { name: 'OrderConfirmation', params: { orderId: order.id } };
      navigation.reset({ index: 1, routes: [tabsRoute, confirmationRoute] });
    },
  });
};
