const NextDosesSection = () => null;

export default NextDosesSection;
