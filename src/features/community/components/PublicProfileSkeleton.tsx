import { Card, Column, ScreenScroll, SkeletonBlock, SkeletonGroup } from '@/components/ui';

export function PublicProfileSkeleton() {
  return (
    <ScreenScroll>
      <SkeletonGroup>
        <Card>
          <Column align="center" gap="lg">
            <SkeletonBlock height={180} />
            <SkeletonBlock width="45%" height={24} />
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="35%" />
            <SkeletonBlock height={52} />
          </Column>
        </Card>
      </SkeletonGroup>
    </ScreenScroll>
  );
}
