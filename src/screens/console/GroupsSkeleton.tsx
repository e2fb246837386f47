import { Card, SkeletonList } from '../../components/ui';

/** Placeholder cards, one for each item of `rowCounts`. */
export function GroupsSkeleton({ rowCounts }: { rowCounts: number[] }) {
  return rowCounts.map((rowCount, index) => (
    <Card key={index} isPadded={false}>
      <SkeletonList rowCount={rowCount} />
    </Card>
  ));
}
