export default {
  clearText: 'Clear the search',
  recent: 'Recent searches',
  removeRecent: 'Remove “{{search}}”',
  introTitle: 'What job are you after?',
  introDescription:
    'Type a job or a business. “Waiter” also finds signs in Hungarian and Polish.',
  emptyTitle: 'No jobs found',
  emptyDescription: 'Try another word, or look further afield.',
};
