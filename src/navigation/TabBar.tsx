import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import { createUseStyles, useTheme } from '@/hooks/useTheme';

import type { TabParamList } from './types';

/** VoiceOver has no trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const tabIcons = {
  Dashboard: 'grid',
  Bookings: 'calendar',
  Clients: 'people',
  Finance: 'wallet',
  More: 'ellipsis-horizontal-circle',
} as const satisfies Record<keyof TabParamList, IconName>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.7]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.pill}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textTertiary';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? tabIcons[name] : `${tabIcons[name]}-outline`}
                size={22}
                color={color}
              />
              {/* Five labels cannot grow on a narrow phone; system tab bars do not scale either. */}
              <AppText variant="tiny" color={color} allowFontScaling={false} testID="fitted-text">
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    minWidth: '19%',
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.button,
  },
}));
