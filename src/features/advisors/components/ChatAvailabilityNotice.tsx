import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { DAILY_MESSAGE_LIMIT } from '@domain/advisors/chat';

import { formatClockTime } from '../formatMessageTime';
import { useChatQuota } from '../hooks/useChatQuota';

/** Says why no question can be sent. Renders nothing when one can. */
export function ChatAvailabilityNotice() {
  const isOnline = useIsOnline();
  const { isExhausted, resetsAtMs } = useChatQuota();

  if (!isOnline) {
    return (
      <Notice
        tone="amber"
        icon={CloudOff}
        title="You’re offline"
        message="Reconnect to ask an advisor."
      />
    );
  }
  if (!isExhausted) return null;
  return (
    <Notice
      icon={Clock}
      title={`You’ve used today’s ${DAILY_MESSAGE_LIMIT} messages`}
      message={`You can ask again at ${formatClockTime(resetsAtMs)}.`}
    />
  );
}
