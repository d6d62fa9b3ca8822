import { SkeletonGroup, SkeletonHeading, SkeletonRows, SkeletonSummary } from '../skeletons';

export function HomeSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonSummary />
      <SkeletonHeading />
      <SkeletonRows rowCount={2} leading="tile" hasTrailing />
      <SkeletonHeading />
      <SkeletonRows rowCount={1} leading="tile" hasTrailing />
    </SkeletonGroup>
  );
}
