import { Skeleton } from '../Skeleton';

export function ProgramSkeleton() {
  return (
    <>
      <Skeleton height={28} width="60%" />
      <Skeleton height={16} width="75%" />
      <Skeleton height={72} />
      <Skeleton height={96} />
      <Skeleton height={76} />
      <Skeleton height={96} />
    </>
  );
}
