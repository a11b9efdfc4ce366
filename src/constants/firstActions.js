import { BATTERY_HOTLINE_NUMBER, EMERGENCY_NUMBER, POISON_CONTROL_NUMBER } from './phoneNumbers';

const NEAREST_ER = { label: 'Nearest ER', icon: 'hospital-building' };
const CALL_911 = { label: 'Call 911', icon: 'phone', phoneNumber: EMERGENCY_NUMBER };
const CALL_POISON_CONTROL = {
  label: 'Call Poison Control',
  icon: 'phone',
  phoneNumber: POISON_CONTROL_NUMBER,
};
const CALL_BATTERY_HOTLINE = {
  label: 'Battery hotline',
  icon: 'phone',
  phoneNumber: BATTERY_HOTLINE_NUMBER,
};

/** In descending order of priority. The first button of each is its main one. */
export const BUTTONS_BY_FIRST_ACTION = {
  call_911: [CALL_911, NEAREST_ER],
  go_to_er_and_call_battery_hotline: [NEAREST_ER, CALL_BATTERY_HOTLINE, CALL_911],
  go_to_er: [NEAREST_ER, CALL_911],
  call_poison_control: [CALL_POISON_CONTROL, CALL_911],
};
