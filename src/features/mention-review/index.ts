export { MentionReviewSheet } from './ui/mention-review-sheet';
export { PendingReviewsCard } from './ui/pending-reviews-card';
