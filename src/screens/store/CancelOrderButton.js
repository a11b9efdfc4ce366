import AppButton from '../../components/AppButton';
import { useConfirmDialog } from '../../context/ConfirmDialogContext';
import { useCancelOrderMutation } from '../../hooks/orders';
import { showErrorToast } from '../../services/toast';
import { formatCents } from '../../utils/money';

const CancelOrderButton = ({ order }) => {
  const requestConfirmation = useConfirmDialog();
  const cancelMutation = useCancelOrderMutation();

  const confirmCancellation = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this order?',
      message: order.paidAt
        ? `We won’t ship it, and we’ll refund ${formatCents(order.totalCents)} to your card.`
        : 'We won’t ship it. If a payment went through, we’ll refund it.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
    if (isConfirmed) await cancelMutation.mutateAsync(order.id).catch(showErrorToast);
  };

  return (
    <AppButton
      variant="danger"
      label="Cancel order"
      isLoading={cancelMutation.isPending}
      onPress={confirmCancellation}
    />
  );
};

export default CancelOrderButton;
