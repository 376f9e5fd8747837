import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '@/components/shared/app-text';
import { CountBadge } from '@/components/shared/badge';
import { Icon } from '@/components/shared/icon';
import { Touchable } from '@/components/shared/touchable';
import { useBadges } from '@/hooks/use-badges';
import { useIsMotionReduced } from '@/services/reduced-motion';
import { useStyles } from './styles/tab-bar.styles';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const badges = useBadges();
  const isMotionReduced = useIsMotionReduced();
  const requestCount = badges.pendingRequests + badges.requestUpdates;
  const tabs = [
    { name: 'index', icon: 'home', label: t('common.tabs.home'), count: 0 },
    { name: 'requests', icon: 'file-tray', label: t('common.tabs.requests'), count: requestCount },
    { name: 'chats', icon: 'chatbubbles', label: t('common.tabs.chat'), count: badges.messages },
    { name: 'profile', icon: 'person', label: t('common.tabs.profile'), count: 0 },
  ] as const;

  function selectTab(name: string): void {
    if (!isMotionReduced) void selectionAsync();
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon, label, count }, index) => {
        const isSelected = state.routes[state.index]?.name === name;
        const position = t('common.tabs.position', { position: index + 1, total: tabs.length });
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('common.tabs.withCount', { label, count }) : label}
            // React Native gives the role `tab` no trait on iOS, so VoiceOver would read plain text.
            aria-valuetext={Platform.select({ ios: position })}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={22}
                color={isSelected ? 'onTint' : 'muted'}
              />
              <CountBadge count={count} style={styles.badge} />
            </View>
            <AppText
              variant="badge"
              color={isSelected ? 'primary' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
