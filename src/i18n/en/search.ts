import type { search as turkish } from '../tr/search';

export const search: typeof turkish = {
  title: 'Find a dietitian',
  nameLabel: 'Search by name',
  filters: {
    title: 'Filters',
    city: 'City',
    allCities: 'All cities',
    mode: 'Session',
    specialty: 'Specialty',
    minRating: 'Rating',
    ratingAndAbove: '{{rating}} and up',
    remove: 'Remove filter {{label}}',
    clear: 'Clear filters',
    showResults: 'Show results',
    showCount_one: 'Show {{count}} dietitian',
    showCount_other: 'Show {{count}} dietitians',
  },
  sort: {
    title: 'Sort',
    rating: 'By rating',
    price: 'By price',
    ratingOption: 'Highest rating',
    priceOption: 'Lowest price',
  },
  resultCount_one: '{{count}} dietitian',
  resultCount_other: '{{count}} dietitians',
  bothModes: 'Online, in person',
  bookSlot: 'Book {{name}}: {{time}}',
  noMatch: { title: 'No dietitians match', message: 'Try another name, or remove a filter.' },
  noDietitians: { title: 'No dietitians yet', message: 'Dietitians appear here as they publish their profiles.' },
};
