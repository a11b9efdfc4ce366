const ActiveBabySection = () => null;

export default ActiveBabySection;
