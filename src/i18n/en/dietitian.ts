import type { dietitian as turkish } from '../tr/dietitian';

export const dietitian: typeof turkish = {
  new: 'New',
  licenseVerified: 'License verified',
  rating: 'Rated {{rating}} out of 5',
  about: 'About',
  sessionLength: 'A session lasts {{count}} minutes.',
  addressHint: 'The clinic address appears once your in-person booking is confirmed.',
  firstSlot: 'First available',
  noSlots: 'No free times right now',
  book: 'Book',
  reviews: {
    title: 'Reviews',
    count_one: '{{count}} review',
    count_other: '{{count}} reviews',
    stars_one: '{{count}} star',
    stars_other: '{{count}} stars',
    source: 'Only clients who completed a session can write a review.',
    empty: 'No reviews yet. You can write the first one after your session.',
  },
};
