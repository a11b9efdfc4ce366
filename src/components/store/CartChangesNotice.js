import Notice from '../Notice';

const CartChangesNotice = ({ changes }) => (
  <Notice
    accessible
    role="alert"
    tone="warning"
    icon="alert-circle"
    title="Some items have changed"
    message={changes.join('\n')}
  />
);

export default CartChangesNotice;
