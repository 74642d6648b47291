import { AppText, Card } from '@/components/ui';

export function TextCard({ title, text }: { title: string; text: string }) {
  return (
    <Card gap="xs">
      <AppText variant="subheading" role="heading">
        {title}
      </AppText>
      {text.split('\n').map((line, index) => (
        <AppText key={index} color="textSecondary">
          {line}
        </AppText>
      ))}
    </Card>
  );
}
