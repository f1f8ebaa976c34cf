export const search = {
  fieldLabel: 'Search places or dishes',
  recent: 'Recent searches',
  clearRecent: 'Clear recent searches',
  dishIdeas: 'What are you craving?',
  nearby: 'Nearby',
  elsewhere: 'Further away',
  results: 'Results',
  closed: 'Closed',
  beenHere: 'Been here',
  beenHereLabel: "I've been here: {{name}}",
  ownPosition: 'My #{{position}}',
  add: 'Add new restaurant',
  addPrompt: "Can't find it? Be the first to rank it.",
  empty: {
    title: 'No results for “{{query}}”',
    message: 'Try a shorter name or a dish, or be the first to add this place.',
  },
  picker: {
    fieldLabel: 'Search by name',
    prompt: "Type the place's name",
    emptyMessage: 'Try part of the name, or another spelling.',
  },
};
