import {
  SkeletonCard,
  SkeletonFields,
  SkeletonGroup,
  SkeletonHeading,
  SkeletonRows,
  SkeletonSummary,
} from './parts';

export function ListSkeleton({ hasSummary = false, summaryHeight, rowCount = 4, leading }) {
  return (
    <SkeletonGroup>
      {hasSummary && <SkeletonSummary height={summaryHeight} />}
      {hasSummary && <SkeletonHeading />}
      <SkeletonRows rowCount={rowCount} leading={leading} />
    </SkeletonGroup>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCard />
      <SkeletonHeading />
      <SkeletonRows leading="circle" />
    </SkeletonGroup>
  );
}

export function FormSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonFields fieldCount={4} />
    </SkeletonGroup>
  );
}
