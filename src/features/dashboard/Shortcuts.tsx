import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';

const shortcuts = [
  { name: 'newBooking', route: 'NewBooking', icon: 'car-sport-outline', tone: 'accent' },
  { name: 'newClient', route: 'ClientForm', icon: 'person-add-outline', tone: 'progress' },
  {
    name: 'recordPayment',
    route: 'OpenBookingPicker',
    icon: 'arrow-down-circle-outline',
    tone: 'success',
  },
  { name: 'recordExpense', route: 'ExpenseForm', icon: 'receipt-outline', tone: 'warning' },
] as const;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row align="flex-start" style={styles.row}>
      {shortcuts.map(({ name, route, icon, tone }) => (
        <Touchable key={name} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
          <IconTile icon={icon} tone={tone} size={60} />
          <AppText variant="small" align="center" maxFontSizeMultiplier={1.3}>
            {t(`dashboard.shortcuts.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
});
