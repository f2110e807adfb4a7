export const records = {
  pdf: {
    page: 'Page {{number, number}} of {{total, number}}',
    password: 'This PDF needs a password',
    damaged: 'This PDF looks damaged',
    unavailable: 'This PDF cannot be shown here',
    shareInstead: 'You can still share it, and open it in another app.',
  },
} as const;
