export const sync = {
  offline: 'Offline',
  retrying: 'Still syncing',
  updatedJustNow: 'Updated just now',
  updated: 'Updated {{time}}',
  waiting_one: '{{count}} waiting to sync',
  waiting_other: '{{count}} waiting to sync',
  dropped: {
    comparison: "A comparison couldn't be saved",
    position: "A ranking change couldn't be saved",
  },
};
