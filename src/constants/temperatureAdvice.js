export const FEVER_WARNING_SIGNS =
  'Call right away if your child looks very ill, was born premature, is not vaccinated, has a heart or immune problem, sickle cell disease or cancer, or was in a hot car.';

/** The results of getTemperatureAdvice. `careLevel` is a key of CARE_LEVELS. */
export const TEMPERATURE_ADVICE = {
  youngInfantFever: {
    careLevel: 'emergency',
    title: 'Fever at this age needs emergency care now',
    message:
      'Go to the ER now, even if your baby seems well or the fever has come down. Don’t give fever medicine first.',
  },
  youngInfantLow: {
    careLevel: 'emergency',
    title: 'A low temperature at this age needs emergency care now',
    message:
      'Keep your baby warm and go to the ER now. Under 96.8 °F (36 °C) can be the only sign of a serious infection.',
  },
  emergencyCheck: {
    careLevel: 'emergency',
    title: 'Get emergency care now',
    message:
      'A symptom check in the last 24 hours found an emergency. If your child hasn’t had help yet, get it now, whatever the temperature.',
  },
  urgentCheck: {
    careLevel: 'see_doctor',
    title: 'Call the doctor now',
    message:
      'A symptom check in the last 24 hours said to call right away. Follow that advice, whatever the temperature.',
  },
  repeatedVeryHigh: {
    careLevel: 'see_doctor',
    title: 'Call the doctor now',
    message: 'This fever has gone above 104 °F (40 °C) more than once.',
  },
  highUnderSixMonths: {
    careLevel: 'see_doctor',
    title: 'Call the doctor now',
    message: 'Under 6 months, a baby who reaches 102.2 °F (39 °C) needs to be seen in person.',
  },
  fiveDays: {
    careLevel: 'see_doctor',
    title: 'See a doctor today',
    message:
      'A fever of 5 days or more needs an exam in person, including a check for Kawasaki disease.',
  },
  veryHigh: {
    careLevel: 'see_doctor',
    title: 'Call the doctor today',
    message: 'This fever has gone above 104 °F (40 °C). If it does again, call right away.',
  },
  low: {
    careLevel: 'see_doctor',
    title: 'That’s low. Measure again now',
    message:
      'If it is still under 96.8 °F (36 °C), or your child seems unwell, keep them warm and call the doctor right away.',
  },
  underSixMonths: {
    careLevel: 'see_doctor',
    title: 'See a doctor within 24 hours',
    message: 'Under 6 months, any fever needs a doctor’s check.',
  },
  overOneDay: {
    careLevel: 'see_doctor',
    title: 'Call the doctor today',
    message: 'Under 2 years, a fever that lasts more than 24 hours needs a call.',
  },
  overThreeDays: {
    careLevel: 'see_doctor',
    title: 'Call the doctor today',
    message: 'A fever that lasts more than 3 days needs a call.',
  },
  doctorCheck: {
    careLevel: 'see_doctor',
    title: 'See a doctor',
    message:
      'A symptom check in the last 24 hours said to see a doctor. Follow that advice, and offer fluids meanwhile.',
  },
  homeCareUnderTwo: {
    careLevel: 'self_care',
    title: 'Offer fluids and keep watching',
    message: 'Call the doctor if the fever lasts more than 24 hours, or your child gets worse.',
  },
  homeCareFromTwo: {
    careLevel: 'self_care',
    title: 'Offer fluids and keep watching',
    message: 'Call the doctor if the fever lasts more than 3 days, or your child gets worse.',
  },
};
