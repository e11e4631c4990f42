import type { reviews as turkish } from '../tr/reviews';

export const reviews: typeof turkish = {
  rate: 'Rate',
  title: 'How was your session?',
  rating: 'Rating',
  starLabels: {
    unrated: 'Tap a star to rate',
    veryPoor: 'Very poor',
    poor: 'Poor',
    fair: 'Fair',
    good: 'Good',
    excellent: 'Excellent',
  },
  starsRequired: 'Choose a rating.',
  comment: 'Comment (optional)',
  commentHint: 'Everyone can see it, with your first name and last initial. Leave out health details.',
  submit: 'Send review',
  saved: 'Thank you, your review is saved',
  ownReview: 'Your review',
  edit: 'Edit review',
  editDeadline: 'You can edit it until {{time}}',
};
