import { Skeleton } from '../../components/ui';
import { radius } from '../../theme';

export function RaceSkeleton() {
  return (
    <>
      <Skeleton height={320} borderRadius={radius.lg} />
      <Skeleton height={64} borderRadius={radius.lg} />
      <Skeleton height={160} borderRadius={radius.lg} />
    </>
  );
}
