import Bird from 'lucide-react-native/icons/bird';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sprout from 'lucide-react-native/icons/sprout';

import { AppText, Card, Column, IconTile, Row } from '@/components/ui';

const PROMPTS = [
  { icon: Sprout, tone: 'green', text: 'What worked on your land this season?' },
  { icon: Lightbulb, tone: 'gold', text: 'What would you do differently next time?' },
  { icon: Bird, tone: 'blue', text: 'Which wildlife has come back?' },
] as const;

export function StoryPrompts() {
  return (
    <Card gap="md">
      <AppText variant="subheading" role="heading">
        Not sure where to start?
      </AppText>
      {PROMPTS.map(({ icon, tone, text }) => (
        <Row key={text} gap="md">
          <IconTile icon={icon} tone={tone} size={32} />
          <Column flex={1}>
            <AppText color="textSecondary">{text}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
