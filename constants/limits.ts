/** Lengths are in characters as a reader counts them. */
export const LIMITS = {
  title: 200,
  notes: 20_000,
  categoryName: 30,
  reflection: 5_000,
  reminders: 5,
  reminderMinutes: 60 * 24 * 365,
  repeatInterval: 99,
  stepsPerPlan: 200,
  missedLookBack: 30,
  daysInRecentlyDeleted: 30,
  freeTemplates: 2,
  premiumTemplates: 50,
  trialHours: 72,
} as const;
