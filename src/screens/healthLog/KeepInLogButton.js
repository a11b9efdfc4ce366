const KeepInLogButton = () => null;

export default KeepInLogButton;
