import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faNewspaper } from '@fortawesome/free-solid-svg-icons/faNewspaper';
import { faRankingStar } from '@fortawesome/free-solid-svg-icons/faRankingStar';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Pressable } from '../components/Pressable';
import { Text } from '../components/Text';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { spacing } from '../theme/layout';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import type { TabParamList } from './types';
import { TAB_BAR_HEIGHT } from './useBottomInset';

const TAB_ICONS: Record<keyof TabParamList, IconDefinition> = {
  Home: faUtensils,
  Map: faMapLocationDot,
  MyRanking: faRankingStar,
  Feed: faNewspaper,
  Me: faUser,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondaryText';

        const handlePress = () => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(name);
          }
        };

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            <Icon icon={TAB_ICONS[name]} size={22} color={color} />
            <Text
              variant="captionBold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      flexDirection: 'row',
      backgroundColor: colors.tabBar,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
    },
    tab: {
      flex: 1,
      height: TAB_BAR_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      paddingTop: spacing.xs,
    },
    label: { fontSize: 11, lineHeight: 14 },
  }),
);
