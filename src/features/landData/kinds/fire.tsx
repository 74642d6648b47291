import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Divider, IconTile, Row, Tag } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { spacing } from '@/theme';
import { capitalizeFirstLetter } from '@domain/format/text';
import { formatFireLocation, summarizeFire } from '@domain/snapshots/presentation/fire';

import { FactSection, RowSection } from '../components/DetailSection';
import { DistanceRings } from './DistanceRings';
import { listFireEvents, type FireEvent } from './fireEvents';
import { FireMap } from './FireMap';
import type { KindViews, PayloadProps } from './kindViews';

const CARD_EVENT_COUNT = 2;

function EventDescription({ event, details = [] }: { event: FireEvent; details?: string[] }) {
  const location = capitalizeFirstLetter(formatFireLocation(event, useUnitSystem()));
  return (
    <Column accessible align="flex-start" gap="xxs" style={styles.description}>
      <AppText variant="smallStrong" numberOfLines={2}>
        {event.name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {[location, ...details].join(' · ')}
      </AppText>
      <Tag label={event.category.label} tone={event.category.tone} />
    </Column>
  );
}

function EventRow({ event }: { event: FireEvent }) {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={event.category.icon} tone={event.category.tone} />
      <EventDescription event={event} details={event.details} />
    </Row>
  );
}

function NearestEvents({ payload }: PayloadProps<'fire'>) {
  const unitSystem = useUnitSystem();
  const events = listFireEvents(payload, unitSystem);
  return (
    <Row wrap gap="lg" justify="center">
      <DistanceRings events={events} />
      <Column gap="sm" style={styles.nearestEvents}>
        {events.slice(0, CARD_EVENT_COUNT).map((event, index) => (
          <Fragment key={event.id}>
            {index > 0 && <Divider />}
            <EventDescription event={event} />
          </Fragment>
        ))}
        {events.length === 0 &&
          summarizeFire(payload, unitSystem).facts.map(({ label, value }) => (
            <Column key={label} accessible>
              <AppText variant="smallStrong">{value}</AppText>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            </Column>
          ))}
      </Column>
    </Row>
  );
}

function EventMap({ payload, field }: PayloadProps<'fire'>) {
  const [selectedEventId, setSelectedEventId] = useState<string | null>(null);
  const events = listFireEvents(payload, useUnitSystem());
  const selectedEvent = events.find(event => event.id === selectedEventId);
  const categories = [...new Set(events.map(event => event.category))];
  return (
    <>
      <FireMap
        field={field}
        events={events}
        selectedEventId={selectedEventId}
        onSelectEvent={setSelectedEventId}
      />
      {categories.length > 0 && (
        <Row wrap gap="xs">
          {categories.map(({ label, icon, tone }) => (
            <Tag key={label} label={label} icon={icon} tone={tone} />
          ))}
        </Row>
      )}
      {selectedEvent && <EventRow event={selectedEvent} />}
    </>
  );
}

function FireSections({ payload }: PayloadProps<'fire'>) {
  const unitSystem = useUnitSystem();
  const events = listFireEvents(payload, unitSystem);
  const isTruncated = payload.heatClusters.length < payload.heatClusterCount;
  return (
    <>
      {events.length > 0 && (
        <RowSection title="Fires and hot spots" caption={isTruncated ? 'Nearest only' : undefined}>
          {events.map(event => (
            <Column key={event.id} style={styles.eventRow}>
              <EventRow event={event} />
            </Column>
          ))}
        </RowSection>
      )}
      <FactSection facts={summarizeFire(payload, unitSystem).facts} />
    </>
  );
}

export const FIRE_VIEWS: KindViews<'fire'> = {
  CardGraphic: NearestEvents,
  DetailGraphic: EventMap,
  Sections: FireSections,
};

const styles = StyleSheet.create({
  description: { flexShrink: 1 },
  nearestEvents: { flexGrow: 1, flexBasis: 130 },
  eventRow: { paddingVertical: spacing.md },
});
