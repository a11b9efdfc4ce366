import StatePanel from '../StatePanel';

const EmptyCartPanel = ({ onBrowse }) => (
  <StatePanel
    illustration="bag"
    title="Your cart is empty"
    message="Anything you add waits here until you’re ready."
    action={{ label: 'Browse the store', onPress: onBrowse }}
  />
);

export default EmptyCartPanel;
