export const getGreeting = (date) => {
  const hour = date.getHours();
  if (hour < 5) return 'We’re up too';
  if (hour < 12) return 'Good morning';
  if (hour < 18) return 'Good afternoon';
  return 'Good evening';
};
