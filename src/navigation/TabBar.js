import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../design/Icon.js';
import { Text } from '../design/Text.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../design/tokens.js';
import { Touchable } from '../design/Touchable.js';
import { useTheme } from '../design/useTheme.js';
import { TAB_ICONS } from './routes.js';

export function TabBar({ state, navigation, insets, isRail }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        isRail
          ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
          : [styles.bar, { paddingBottom: insets.bottom }],
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <View role="tablist" style={isRail ? styles.railTabs : styles.tabs}>
        {state.routes.map((route, routeIndex) => {
          const isSelected = routeIndex === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => openTab(route)}
              style={[styles.tab, isRail && styles.railTab]}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
                ]}
              >
                <Icon
                  name={TAB_ICONS[route.name] + (isSelected ? '' : '-outline')}
                  size={22}
                  color={color}
                />
              </View>
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {t(`tabs.${route.name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: 2 },
  // Tabs start from their label's width, so a long label takes space from short ones.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  rail: { borderRightWidth: 1 },
  railTabs: { flex: 1 },
  railTab: { justifyContent: 'center', paddingHorizontal: SPACING.sm, paddingVertical: 0 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 30,
    borderRadius: 15,
  },
  label: { fontSize: 11 },
});
