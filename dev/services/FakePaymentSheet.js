const FakePaymentSheet = () => null;

export default FakePaymentSheet;
