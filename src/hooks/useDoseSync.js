export const useDoseSync = () => {};
