import Mic from 'lucide-react-native/icons/mic';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { IconButton, ScreenLayout, TabStrip } from '@/components/ui';
import { StoryStream } from '@/features/stories/components/StoryStream';
import type { RootStackScreenProps } from '@/navigation/types';

import { FriendsTab } from '../components/FriendsTab';
import { LeaderboardTab } from '../components/LeaderboardTab';
import { useRelations } from '../hooks/useRelations';

export function CommunityScreen({ navigation }: RootStackScreenProps<'Community'>) {
  const [tab, setTab] = useState<'stories' | 'leaderboard' | 'friends'>('stories');
  const requestCount = useRelations().data?.incoming.length;

  return (
    <ScreenLayout
      title="Community"
      isRoot
      actions={
        <>
          <IconButton
            icon={Search}
            label="Find people"
            variant="onDark"
            onPress={() => navigation.navigate('UserSearch')}
          />
          <IconButton
            icon={Mic}
            label="Record a story"
            variant="onDark"
            onPress={() => {
              // The published story is then on screen when the recorder closes.
              setTab('stories');
              navigation.navigate('RecordStory');
            }}
          />
        </>
      }
    >
      <TabStrip
        options={[
          { value: 'stories', label: 'Stories' },
          { value: 'leaderboard', label: 'Leaderboard' },
          { value: 'friends', label: 'Friends', badgeCount: requestCount },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'stories' && <StoryStream authorId={null} />}
      {tab === 'leaderboard' && <LeaderboardTab />}
      {tab === 'friends' && <FriendsTab />}
    </ScreenLayout>
  );
}
