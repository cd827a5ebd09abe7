import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Booking, Ping } from '@/api/types';
import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/hooks/useTheme';
import { subscribeToClock, useToday } from '@/hooks/useToday';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { formatDayAndTime, formatTime, toCalendarDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const STALE_PING_AGE_MS = 5 * 60_000;

/** Follows the clock, because a ping becomes stale precisely when no new data arrives. */
function useIsStale({ recorded_at: recordedAt }: Ping): boolean {
  return useSyncExternalStore(
    subscribeToClock,
    () => Date.now() - Date.parse(recordedAt) > STALE_PING_AGE_MS,
  );
}

/** The position of `ping` above its "Last seen" line, which stays if the map fails to load. */
export function PingMap({ booking, ping }: { booking: Booking; ping: Ping }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Map } = useDeviceServices();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const isFromToday = toCalendarDate(ping.recorded_at) === useToday();
  const signal = useIsStale(ping) ? 'stale' : 'live';
  const state = booking.status === 'in_progress' ? signal : 'ended';
  const tone = state === 'live' ? 'success' : 'neutral';
  const time = isFromToday ? formatTime(ping.recorded_at) : formatDayAndTime(ping.recorded_at);

  return (
    <RowGroup>
      {!hasMapFailed && (
        <View style={styles.map}>
          <Map
            position={ping}
            markerColor={state === 'live' ? colors.primary : colors.inactiveMarker}
            accessibilityLabel={t('trips.map.label')}
            onLoadError={() => setHasMapFailed(true)}
          />
        </View>
      )}
      <ListRow
        leading={hasMapFailed && <IconTile icon="location-outline" tone={tone} />}
        title={t('trips.map.lastSeen', { time })}
        subtitle={joinDetails(booking.driver_name, booking.driver_plate)}
        subtitleLineCount={2}
        trailing={<Badge label={t(`trips.map.${state}`)} tone={tone} />}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // The margin covers the divider that `RowGroup` draws below the map.
  map: { height: 200, marginBottom: -1, zIndex: 1 },
});
