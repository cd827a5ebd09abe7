import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Avatar, IconTile } from '@/components/IconTile';
import { RadioRow } from '@/components/RadioRow';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/constants/theme';
import { useSearch } from '@/hooks/useSearch';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/utils/text';

import { DriverList } from './DriverList';
import { getLicenceStatus } from './licence';
import { useDrivers } from './queries';

interface DriverPickerSheetProps {
  selectedId: string | null;
  onSelect(driver: { id: string; name: string } | null): void;
  onDismiss(): void;
}

/** Lists the active drivers alphabetically. The app never ranks or suggests a driver. */
export function DriverPickerSheet(props: DriverPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet hasList title={t('drivers.choose')} onDismiss={props.onDismiss}>
      <DriverOptions {...props} />
    </Sheet>
  );
}

function DriverOptions({ selectedId, onSelect, onDismiss }: DriverPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const search = useSearch();
  const query = useDrivers({ active: true, search: search.term });

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField label={t('drivers.search')} search={search} />
      </View>
      <DriverList
        query={query}
        search={search}
        emptyTitle={t('drivers.noActiveTitle')}
        onCreate={() => {
          onDismiss();
          navigation.navigate('DriverForm');
        }}
        header={
          <RowGroup>
            <RadioRow
              leading={<IconTile icon="remove" tone="neutral" />}
              title={t('bookings.noDriver')}
              isSelected={selectedId === null}
              onPress={() => onSelect(null)}
            />
          </RowGroup>
        }
        renderItem={({ id, name, vehicle, plate, licence_expiry: licenceExpiry }) => (
          <RadioRow
            leading={<Avatar name={name} tone="progress" />}
            title={name}
            subtitle={joinDetails(
              plate,
              vehicle,
              getLicenceStatus(licenceExpiry, today) === 'expired' &&
                t('drivers.licenceStatuses.expired'),
            )}
            isSelected={id === selectedId}
            onPress={() => onSelect({ id, name })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
