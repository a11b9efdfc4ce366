// Bundled with the app, so that it is available on a first launch without a connection.
import { BATTERY_HOTLINE_NUMBER, POISON_CONTROL_NUMBER } from './phoneNumbers';

export const DANGER_SIGN_GROUPS = [
  {
    title: 'Call 911 for these',
    icon: 'phone-alert',
    signs: [
      'Struggling to breathe, grunting with each breath, or not breathing',
      'Blue or gray lips, tongue or face',
      'Limp, very hard to wake, or not responding',
      'A seizure',
      'Swollen tongue or throat, or hives with vomiting or wheezing',
      'Purple or red spots that don’t fade when pressed',
      'Bleeding that won’t stop, a large burn, or passing out after a fall',
    ],
  },
  {
    title: 'Go to the ER now for these',
    icon: 'hospital-building',
    signs: [
      'Under 3 months: a fever of 100.4 °F (38 °C) or higher. Don’t give fever medicine first.',
      'Under 3 months: a temperature below 96.8 °F (36 °C), or refusing to feed',
      'Green or bloody vomit, or poop like red jelly',
      'A bulging soft spot or a stiff neck',
      'No wet diaper for 8 hours, with a dry mouth or no tears',
      'A weak or shrill cry, or crying that nothing soothes for 2 hours',
      'May have swallowed a battery, a magnet or a water bead',
    ],
  },
];

export const HOTLINES = [
  {
    title: 'Medicine, chemical or plant',
    icon: 'bottle-tonic-skull',
    name: 'Poison Control',
    phoneNumber: POISON_CONTROL_NUMBER,
    instruction:
      'Call Poison Control now, even if your child seems fine. Don’t make them vomit. Keep the container with you.',
  },
  {
    title: 'Battery or unknown object',
    icon: 'battery-alert',
    name: 'the battery hotline',
    phoneNumber: BATTERY_HOTLINE_NUMBER,
    instruction:
      'Go to the ER now, and call the battery hotline on the way. A button battery can burn the throat in 2 hours. Don’t make your child vomit.',
  },
];

const RECOGNIZE_CHOKING = {
  title: 'Can’t cough, cry or breathe?',
  detail:
    'Act now. Have someone call 911, or call on speaker. If your child is coughing hard, let them cough and stay close.',
};

const REPEAT_UNTIL_CLEAR = {
  title: 'Repeat until it comes out',
  detail:
    'Keep switching between 5 blows and 5 thrusts. Take an object out only if you can see it, and never feel for it with a finger. Have your child checked afterward.',
};

const SWITCH_TO_CPR = {
  title: 'Start CPR if they stop responding',
  detail: 'Begin with chest pushes. Look in the mouth for the object before you give breaths.',
};

const COMPRESSION_RATE = '100 to 120 a minute';

const CALL_FOR_CPR = {
  title: 'Call 911 on speaker',
  detail: 'Send someone for an AED. Alone with no phone in reach? Give 2 minutes of CPR first.',
};

const CONTINUE_CPR = {
  title: 'Keep going: 30 pushes, 2 breaths',
  detail:
    'Don’t stop until help takes over or your child breathes normally. Use an AED as soon as it arrives, with child pads if it has them.',
};

export const FIRST_AID_STEPS = {
  choking: {
    infant: [
      RECOGNIZE_CHOKING,
      {
        title: 'Give 5 back blows',
        detail:
          'Lay your baby face down along your forearm, head low, and hold the jaw. Strike firmly between the shoulder blades with the heel of your hand.',
      },
      {
        title: 'Give 5 chest thrusts',
        detail:
          'Turn your baby face up, head low. Push sharply on the center of the chest with the heel of one hand. Don’t press on the belly.',
      },
      REPEAT_UNTIL_CLEAR,
      SWITCH_TO_CPR,
    ],
    child: [
      RECOGNIZE_CHOKING,
      {
        title: 'Give 5 back blows',
        detail:
          'Kneel behind your child and lean them forward over your arm. Strike firmly between the shoulder blades with the heel of your hand.',
      },
      {
        title: 'Give 5 belly thrusts',
        detail:
          'Put your fist just above the belly button, well below the breastbone. Cover it with your other hand, and pull quickly in and up.',
      },
      REPEAT_UNTIL_CLEAR,
      SWITCH_TO_CPR,
    ],
  },
  cpr: {
    infant: [
      {
        title: 'Tap the foot and shout',
        detail: 'No response, and not breathing or only gasping? Your baby needs CPR.',
      },
      CALL_FOR_CPR,
      {
        title: 'Push on the chest 30 times',
        detail:
          'Lay your baby face up on a firm surface. Push on the breastbone, just below the nipple line, with the heel of one hand or with both thumbs and your hands around the chest. Let the chest come back up each time.',
        figures: ['1½ inches (4 cm) deep', COMPRESSION_RATE],
      },
      {
        title: 'Give 2 gentle breaths',
        detail:
          'Tilt the head back only slightly. Cover the mouth and nose with your mouth. Blow for 1 second, until the chest rises.',
      },
      CONTINUE_CPR,
    ],
    child: [
      {
        title: 'Tap the shoulder and shout',
        detail: 'No response, and not breathing or only gasping? Your child needs CPR.',
      },
      CALL_FOR_CPR,
      {
        title: 'Push on the chest 30 times',
        detail:
          'Lay your child face up on a firm surface. Push on the center of the chest with the heel of one hand, or with two hands. Let the chest come back up each time.',
        figures: ['2 inches (5 cm) deep', COMPRESSION_RATE],
      },
      {
        title: 'Give 2 breaths',
        detail:
          'Tilt the head back and lift the chin. Pinch the nose and cover the mouth with yours. Blow for 1 second, until the chest rises.',
      },
      CONTINUE_CPR,
    ],
  },
};

export const FIRST_AID_CREDIT =
  'Based on the 2025 guidelines of the American Heart Association and the American Academy of Pediatrics. The 911 dispatcher will talk you through it.';
