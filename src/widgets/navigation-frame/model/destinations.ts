export const DESTINATIONS = [
  { path: '/', name: 'thisWeek', icon: 'home' },
  { path: '/look-back', name: 'lookBack', icon: 'calendar' },
  { path: '/people', name: 'people', icon: 'users' },
  { path: '/search', name: 'search', icon: 'search' },
] as const;

export type Destination = (typeof DESTINATIONS)[number];
