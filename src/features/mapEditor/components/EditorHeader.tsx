import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, TextInput } from 'react-native';

import type { CameraTarget } from '@/components/map/SatelliteMap';
import { Column, IconButton, Row } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCallable } from '@/hooks/useCallable';
import {
  colors,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
  textVariants,
} from '@/theme';
import { MAX_PLACE_QUERY_LENGTH, searchPlacesContract } from '@domain/fields/placeSearch';
import { parseCoordinates } from '@domain/geo/parseCoordinates';

import { PARCEL_ZOOM } from '../hooks/useEditorCamera';
import { PlaceResults, PlaceSearchError } from './PlaceResults';

interface EditorHeaderProps {
  onLocationFound: (target: CameraTarget) => void;
  /** Shown below the search box, unless a search result or error is. */
  children: ReactNode;
}

/** The back button and the search box. Nominatim's policy forbids searching while the user types. */
export function EditorHeader({ onLocationFound, children }: EditorHeaderProps) {
  const navigation = useAppNavigation();
  const search = useCallable(searchPlacesContract);
  const [query, setQuery] = useState('');

  function handleChangeText(text: string) {
    setQuery(text);
    search.reset();
  }

  function handleSubmit() {
    const center = parseCoordinates(query);
    if (center) onLocationFound({ center, zoom: PARCEL_ZOOM });
    else if (query.trim()) search.mutate({ query });
  }

  return (
    <Column gap="md" style={styles.header}>
      <Row gap="sm">
        <IconButton
          icon={ChevronLeft}
          label="Back"
          variant="light"
          onPress={() => navigation.goBack()}
        />
        <Row flex={1} style={styles.searchBox}>
          {search.isPending ? (
            <ActivityIndicator color={colors.primary} aria-label="Searching" />
          ) : (
            <Search size={20} color={colors.textSecondary} />
          )}
          <TextInput
            aria-label="Search for a place or coordinates"
            placeholder="Place or coordinates"
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            maxLength={MAX_PLACE_QUERY_LENGTH}
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={handleChangeText}
            onSubmitEditing={handleSubmit}
            style={styles.input}
          />
          {query !== '' && (
            <IconButton icon={X} label="Clear search" onPress={() => handleChangeText('')} />
          )}
        </Row>
      </Row>
      {search.error && <PlaceSearchError error={search.error} onRetry={handleSubmit} />}
      {search.data && (
        <PlaceResults
          places={search.data}
          onSelect={({ name, bounds }) => {
            handleChangeText(name);
            onLocationFound({ bounds });
          }}
        />
      )}
      {(search.isIdle || search.isPending) && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexShrink: 1, pointerEvents: 'box-none' },
  searchBox: {
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
});
