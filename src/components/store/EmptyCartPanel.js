import StatePanel from '../StatePanel';

const EmptyCartPanel = ({ onBrowse }) => (
  <StatePanel
    illustration="bag"
    title="Your cart is empty"
    message="What you add waits for you here."
    action={{ label: 'Browse the store', onPress: onBrowse }}
  />
);

export default EmptyCartPanel;
