/** The tab bar: labelled tabs, with a soft pill behind the open one. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';

import { Text, Icon, type IconName, Touchable } from '../components/ui';
import { contentColumn, corners, spacing } from '../theme';
import { themedStyles } from '../theme/useTheme';
import type { TabRoutes } from '../types/routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'white-balance-sunny',
  Browse: 'magnify',
  History: 'chart-bar',
  Posture: 'human',
  Settings: 'cog-outline',
};

/** iOS knows no `tablist`, and Android throws on `tabbar`. */
const TAB_LIST = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View {...TAB_LIST} style={[contentColumn, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const open = index === state.index;
          const color = open ? 'primary' : 'textSecondary';
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={open}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, open && styles.open]}
            >
              <Icon name={ICONS[name]} size={26} color={color} />
              <Text preset="small" tone={color} maxScale={1.1} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: 6 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: corners.md,
  },
  open: { backgroundColor: colors.primarySoft },
}));
