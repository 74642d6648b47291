import { Linking, Platform } from 'react-native';

import { UserFacingError } from '@/api/errors';
import { buildAppleMapsUrl, buildGeoUri } from '@domain/explore/mapsLinks';
import type { Place } from '@domain/explore/places';

export async function openInMapsApp(place: Place): Promise<void> {
  try {
    await Linking.openURL(Platform.OS === 'ios' ? buildAppleMapsUrl(place) : buildGeoUri(place));
  } catch {
    throw new UserFacingError(
      'Install a maps app to get directions.',
      `Linking.openURL rejected the maps URL on ${Platform.OS}`,
    );
  }
}
