export function PendingReviewsCard(): null {
  return null;
}
export function MentionReviewSheet(_props: {
  momentId: string;
  onClose: () => void;
}): null {
  return null;
}
