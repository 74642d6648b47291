import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Leaf from 'lucide-react-native/icons/leaf';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';

import { Row, Tag } from '@/components/ui';
import type { Tone } from '@/theme';
import { PRIORITY_LABELS, SEASON_LABELS, type Priority, type Season } from '@domain/plan/plan';
import { POINTS_BY_REASON } from '@domain/points/points';

import type { Task } from '../hooks/useTasks';

const PRIORITY_TONES: Record<Priority, Tone> = { 1: 'red', 2: 'amber', 3: 'blue' };

const SEASON_ICONS: Record<Season, LucideIcon> = {
  now: Clock,
  spring: Sprout,
  summer: Sun,
  fall: Leaf,
  winter: Snowflake,
  rainy_season: CloudRain,
  dry_season: Sun,
  any_time: CalendarDays,
  after_drought: Hourglass,
};

export function TaskTags({ task }: { task: Task }) {
  const { isDone, isPending, isRewarded, priority, season } = task;
  return (
    <Row wrap gap="xs">
      {isDone ? (
        <Tag icon={Check} label="Done" />
      ) : (
        <Tag tone={PRIORITY_TONES[priority]} label={PRIORITY_LABELS[priority]} />
      )}
      {!isDone && <Tag tone="neutral" icon={SEASON_ICONS[season]} label={SEASON_LABELS[season]} />}
      {isDone && isRewarded && (
        <Tag tone="gold" icon={Star} label={`+${POINTS_BY_REASON.task_done}`} />
      )}
      {isPending && <Tag tone="amber" icon={CloudUpload} label="Pending" />}
    </Row>
  );
}
