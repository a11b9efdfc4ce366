const SaveButton = () => null;

export default SaveButton;
