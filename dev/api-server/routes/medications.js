export const addMedicationRoutes = () => {};
