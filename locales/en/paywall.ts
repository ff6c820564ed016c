export const paywall = {
  title: 'Chalkstep Family',
  subtitle: 'Every homework night, covered.',
  benefits: {
    unlimited: 'Unlimited solves, instead of 3 a day',
    family: 'One plan for all your profiles',
    cancel: 'Cancel any time in the store',
  },
  singlePeriod: {
    day: 'Daily',
    week: 'Weekly',
    month: 'Monthly',
    year: 'Yearly',
  },
  multiplePeriods: {
    day: 'Every {{periodCount}} days',
    week: 'Every {{periodCount}} weeks',
    month: 'Every {{periodCount}} months',
    year: 'Every {{periodCount}} years',
  },
  subscribe: 'Subscribe',
  renewalTerms:
    'Your store account is charged now, and again each period until you cancel at least 24 hours before it renews.',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  plansUnavailable: "The store's prices didn't load.",
  storeFailed: "The store couldn't finish that. Please try again.",
  notices: {
    pending:
      "The store is waiting for payment or approval. Come back to this screen once it's done.",
    cancelled: "Purchase cancelled. You weren't charged.",
    inactive: 'No active subscription was found for this store account.',
  },
  activeTitle: "You're subscribed",
  activeMessage: 'Everyone in your family has unlimited solves. Thank you!',
  renewsOn: 'Renews on {{date}}',
  endsOn: 'Ends on {{date}}',
};
