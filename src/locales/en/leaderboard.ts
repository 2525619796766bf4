export default {
  period: {weekly: 'Weekly', allTime: 'All-time'},
  you: 'You',
  blockedUser: 'Blocked user',
  entry: 'Position {{position}}: {{name}}, {{xp}}',
  unranked: 'Snap or confirm a sign to get on the board.',
  report: 'Report user',
  block: 'Block user',
  empty: {
    weekly: 'No points yet this week',
    allTime: 'No points yet',
    description: 'Share a sign and take first place.',
  },
  guest: {
    title: 'Who spots the most jobs?',
    description:
      'Sign in to earn XP for every sign you share or confirm, and climb the weekly leaderboard.',
  },
};
