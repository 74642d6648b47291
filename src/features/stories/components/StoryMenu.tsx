import { useQueryClient } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { IconButton, OptionSheet, showErrorToast, showToast } from '@/components/ui';
import { useModerationOptions } from '@/features/community/hooks/useModerationOptions';
import { useAccount } from '@/hooks/useAccount';
import { useCallable } from '@/hooks/useCallable';
import { useConfirm } from '@/hooks/useConfirm';
import { updateStoryContract } from '@domain/stories/story';

import { removeCachedStory } from '../services/storyCache';
import type { StreamStory } from '../services/storyPages';

/** Deletes the user's own story, or reports and blocks another's. */
export function StoryMenu({ story }: { story: StreamStory }) {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const isOwnStory = story.userId === useAccount().userId;
  const [isOpen, setIsOpen] = useState(false);
  const { reportOption, blockOption } = useModerationOptions(
    { type: 'story', id: story.id },
    story.author,
  );
  const deletion = useCallable(updateStoryContract, {
    onSuccess() {
      removeCachedStory(queryClient, story.id);
      showToast('Story deleted');
    },
    onError: showErrorToast,
  });

  const deleteOption = {
    label: 'Delete story',
    icon: Trash,
    isDestructive: true,
    onSelect: () =>
      confirm({
        title: 'Delete this story?',
        message: 'The recording and its votes are deleted for everyone. You keep your points.',
        confirmLabel: 'Delete',
        isDestructive: true,
        onConfirm: () => deletion.mutate({ action: 'delete', storyId: story.id }),
      }),
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Story options"
        variant="translucent"
        size={40}
        isLoading={deletion.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={isOwnStory ? 'Your story' : 'This story'}
          options={isOwnStory ? [deleteOption] : [reportOption, blockOption]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
