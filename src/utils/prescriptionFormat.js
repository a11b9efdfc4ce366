import { joinDetails } from './text';

/** Returns "100 mL", or "Quantity 30" when the offer names no unit. */
export const formatQuantity = ({ quantity, unit }) =>
  unit ? `${quantity}\u00A0${unit}` : `Quantity\u00A0${quantity}`;

/** Returns "400 mg/5 mL · 100 mL". */
export const formatPrescription = (option) => joinDetails(option.strength, formatQuantity(option));
