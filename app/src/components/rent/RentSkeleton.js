import { SkeletonCard, SkeletonGroup, SkeletonHeading, SkeletonRows } from '../skeletons';

export function RentSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCard lineCount={5} />
      <SkeletonRows rowCount={1} leading="tile" />
      <SkeletonHeading />
      <SkeletonRows rowCount={3} leading="none" hasTrailing />
    </SkeletonGroup>
  );
}
