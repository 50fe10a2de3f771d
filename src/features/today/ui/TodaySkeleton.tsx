import {Card} from '@/shared/ui/Card';
import {Skeleton, SkeletonList} from '@/shared/ui/Skeleton';

export function TodaySkeleton() {
  return (
    <>
      <Card>
        <Skeleton height={160} />
        <Skeleton width="40%" height={12} />
        <Skeleton width="70%" height={22} />
        <Skeleton width="55%" height={14} />
      </Card>
      <SkeletonList />
    </>
  );
}
