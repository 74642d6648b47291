import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';

import {
  AppText,
  Card,
  Column,
  Row,
  ScreenLayout,
  ScreenScroll,
  showErrorToast,
} from '@/components/ui';
import { colors } from '@/theme';
import { PROVIDER_CREDITS } from '@domain/snapshots/credits';

export function DataCreditsScreen() {
  return (
    <ScreenLayout title="Data credits">
      <ScreenScroll>
        <AppText color="textSecondary">
          Wildacre is built on free public data. These are the people who make it.
        </AppText>
        {Object.values(PROVIDER_CREDITS).map(({ name, usage, attribution, url }) => (
          <Card key={name} gap="xs" onPress={() => void Linking.openURL(url).catch(showErrorToast)}>
            <Row gap="md" align="flex-start">
              <Column flex={1}>
                <AppText variant="subheading">{name}</AppText>
                <AppText>{usage}</AppText>
              </Column>
              <ExternalLink size={18} color={colors.primary} />
            </Row>
            <AppText variant="caption" color="textMuted">
              {attribution}
            </AppText>
          </Card>
        ))}
      </ScreenScroll>
    </ScreenLayout>
  );
}
