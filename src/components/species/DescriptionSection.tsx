import CloudOff from 'lucide-react-native/icons/cloud-off';
import PawPrint from 'lucide-react-native/icons/paw-print';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trees from 'lucide-react-native/icons/trees';

import { getUserMessage, isRefusal } from '@/api/errors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { COMMON_REFUSALS } from '@domain/refusal';
import type { SpeciesDescription } from '@domain/species/speciesProfile';

import {
  ActionButton,
  AppText,
  Card,
  Column,
  IconTile,
  Notice,
  Row,
  SectionHeader,
  SkeletonBlock,
  SkeletonGroup,
  Tag,
} from '../ui';
import { useSpeciesDescription } from './useSpeciesProfile';

function DescriptionText({ description }: { description: SpeciesDescription }) {
  const topics = [
    { title: 'Habitat', text: description.habitat, icon: Trees },
    { title: 'Value to wildlife', text: description.wildlifeValue, icon: PawPrint },
  ];
  return (
    <Column gap="md">
      <AppText variant="body" color="textSecondary">
        {description.appearance}
      </AppText>
      <Row align="flex-start" gap="md">
        {description.facts.map(({ label, value }, index) => (
          <Column key={index} accessible flex={1}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText variant="smallStrong">{value}</AppText>
          </Column>
        ))}
      </Row>
      <Card gap="lg">
        {topics.map(({ title, text, icon }) => (
          <Row key={title} align="flex-start" gap="md">
            <IconTile icon={icon} />
            <Column flex={1}>
              <AppText variant="smallStrong">{title}</AppText>
              <AppText color="textSecondary">{text}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
      <AppText variant="caption" color="textMuted">
        AI can make mistakes. Never use this text to decide what is safe to eat or touch.
      </AppText>
    </Column>
  );
}

function DescriptionFallback({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  if (!useIsOnline()) {
    return (
      <Notice
        tone="amber"
        icon={CloudOff}
        message="The description will load when you reconnect."
      />
    );
  }
  if (error) {
    return (
      <Column>
        <Notice tone="amber" title="No description yet" message={getUserMessage(error)} />
        <ActionButton label="Retry description" variant="text" icon={RefreshCw} onPress={onRetry} />
      </Column>
    );
  }
  return (
    <SkeletonGroup>
      <Column gap="md">
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
        <SkeletonBlock height={132} radius="card" />
      </Column>
    </SkeletonGroup>
  );
}

/** The AI-written description of a species. Renders nothing when the server has no model. */
export function DescriptionSection({ scientificName }: { scientificName: string }) {
  const { data: description, error, refetch } = useSpeciesDescription(scientificName);
  if (isRefusal(error, COMMON_REFUSALS.notConfigured)) return null;

  return (
    <Column gap="sm">
      <SectionHeader
        title="About"
        action={description && <Tag label="Written by AI" tone="violet" icon={Sparkles} />}
      />
      {description ? (
        <DescriptionText description={description} />
      ) : (
        <DescriptionFallback error={error} onRetry={() => void refetch()} />
      )}
    </Column>
  );
}
