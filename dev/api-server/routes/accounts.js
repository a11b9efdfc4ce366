export const addAccountRoutes = () => {};
