// Keep this in step with "What is stored" in docs/accounts.md.
export const PRIVACY_TOPICS = [
  {
    icon: 'incognito',
    tone: 'success',
    title: 'Looking things up',
    paragraphs: [
      'Your searches, symptoms and location go to our server to get an answer. We don’t keep them, unless you save a page or add a check to your baby’s log.',
      'Tendling has no ads and no tracking.',
    ],
  },
  {
    icon: 'server',
    tone: 'primary',
    title: 'In your account',
    paragraphs: [
      'We store your email, your name, a scrambled form of your password, and when each of your phones was last used.',
      'We also store what you add: baby profiles, medications and their photos, doses, the health log, saved pages, and orders with their addresses.',
    ],
  },
  {
    icon: 'cellphone',
    tone: 'tertiary',
    title: 'On this phone',
    paragraphs: [
      'A copy of your profiles, schedule, health log and saved pages stays here so that it opens offline. Your screen lock protects it, and signing out removes it.',
      'Your units, cart, recent coupons and last search area stay here after you sign out. Reminders name your baby and the medicine, and can show on the lock screen.',
    ],
  },
  {
    icon: 'account-multiple',
    tone: 'accent',
    title: 'Who can see it',
    paragraphs: [
      'A caregiver you invite sees your name and that baby’s profile, medications, doses and health log. They see nothing else of yours.',
      'Our staff tools show orders, so that we can ship them. They don’t show baby profiles or health records. The people who run our servers can reach the database.',
    ],
  },
  {
    icon: 'handshake-outline',
    tone: 'warning',
    title: 'Other companies',
    paragraphs: [
      'Stripe takes card payments and keeps its own record of them. We never see your card number. Google draws the map, so it sees the area you look at. Our email provider delivers reset codes and order emails.',
      'If the app crashes, Bugsnag gets the phone model, a random ID for this phone, and where in the app it failed. It gets no names, email or health details.',
    ],
  },
  {
    icon: 'trash-can-outline',
    tone: 'danger',
    title: 'Deleting it',
    paragraphs: [
      'Delete a profile or your whole account in Account, at any time. It leaves our database right away. What you recorded for someone else’s baby stays in that baby’s history, without your name.',
    ],
  },
];
