import { SkeletonCard, SkeletonGroup } from '../skeletons';

export function FeedSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCard lineCount={4} />
      <SkeletonCard lineCount={3} />
      <SkeletonCard lineCount={4} />
    </SkeletonGroup>
  );
}
