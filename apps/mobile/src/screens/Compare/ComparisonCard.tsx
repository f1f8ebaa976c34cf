import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ArtworkImage } from '../../components/ArtworkImage';
import { CoverPhoto } from '../../components/CoverPhoto';
import { GradientSurface } from '../../components/GradientSurface';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRestaurantSubtitle } from '../../hooks/useRestaurantSubtitle';
import type { Visit } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { radii, shadows, spacing } from '../../theme/layout';
import type { TintName } from '../../theme/tints';

export type CardState = 'idle' | 'chosen' | 'rejected';

const TRANSITION = { duration: 180 };
const ENTERING_APPEARANCE = { scale: 0.94, opacity: 0 };
const APPEARANCES: Record<CardState, { scale: number; opacity: number }> = {
  idle: { scale: 1, opacity: 1 },
  chosen: { scale: 1.03, opacity: 1 },
  rejected: { scale: 0.96, opacity: 0.4 },
};

interface ComparisonCardProps {
  visit: Visit;
  label: string;
  tint: TintName;
  state: CardState;
  onPress: () => void;
}

export function ComparisonCard({
  visit,
  label,
  tint,
  state,
  onPress,
}: ComparisonCardProps): ReactElement {
  const { t } = useTranslation('ranking');
  const styles = useStyles();
  const getSubtitle = useRestaurantSubtitle();
  const appearanceStyle = useAppearanceStyle(state);
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const isCompact = isShortWindow || isLargeText;
  const { restaurant, photoUrl } = visit;
  const artwork = getFoodArtwork(restaurant.category, visit.dishIds[0]);
  const reminder = visit.note || visit.memo;
  const detailColor = photoUrl ? 'onPhoto' : 'secondaryText';

  return (
    <Animated.View
      style={[
        styles.card,
        !isLargeText && styles.equalHeight,
        state === 'chosen' && styles.lifted,
        appearanceStyle,
      ]}
    >
      <Pressable
        aria-label={`${restaurant.name}, ${label}`}
        accessibilityHint={reminder}
        onPress={onPress}
        style={styles.fill}
      >
        <GradientSurface tint={tint} style={styles.surface}>
          <View style={styles.artwork}>
            <ArtworkImage artwork={artwork} size={isCompact ? 48 : 96} />
          </View>
          <CoverPhoto photoUrl={photoUrl} />
          <View style={[styles.texts, Boolean(photoUrl) && styles.textsOnPhoto]}>
            <Text
              variant={isCompact ? 'row' : 'heading'}
              color={photoUrl ? 'onPhoto' : 'text'}
              align="center"
              numberOfLines={isLargeText ? undefined : 2}
            >
              {restaurant.name}
            </Text>
            <Text color={detailColor} align="center" numberOfLines={isLargeText ? undefined : 1}>
              {getSubtitle(restaurant)}
            </Text>
            {reminder !== '' && (
              <Text
                color={detailColor}
                align="center"
                numberOfLines={isShortWindow && !isLargeText ? 1 : 2}
              >
                {t('compare.quotation', { text: reminder })}
              </Text>
            )}
          </View>
          <StatusPill tone="overlay" label={label} style={styles.label} />
          {state === 'chosen' && (
            <View style={styles.selection}>
              <View style={styles.checkmark}>
                <Icon icon={faCheck} size={14} color="onPrimary" />
              </View>
            </View>
          )}
        </GradientSurface>
      </Pressable>
    </Animated.View>
  );
}

/** Animates in on mount, then between states. Reanimated skips both under reduced motion. */
function useAppearanceStyle(state: CardState) {
  const scale = useSharedValue(ENTERING_APPEARANCE.scale);
  const opacity = useSharedValue(ENTERING_APPEARANCE.opacity);
  useEffect(() => {
    scale.set(withTiming(APPEARANCES[state].scale, TRANSITION));
    opacity.set(withTiming(APPEARANCES[state].opacity, TRANSITION));
  }, [state, scale, opacity]);
  return useAnimatedStyle(
    () => ({ opacity: opacity.get(), transform: [{ scale: scale.get() }] }),
    [scale, opacity],
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { flexGrow: 1, borderRadius: radii.card },
    // Equal heights keep the cards still from one pair to the next.
    equalHeight: { flexBasis: 0, minHeight: 168 },
    lifted: { boxShadow: shadows.floating },
    fill: { flexGrow: 1, flexShrink: 1 },
    surface: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
    artwork: { alignItems: 'center', paddingTop: spacing.lg },
    texts: { gap: 2, padding: spacing.lg, paddingTop: spacing.sm },
    textsOnPhoto: {
      marginTop: 'auto',
      paddingTop: spacing.md,
      paddingBottom: spacing.xl,
      backgroundColor: colors.photoScrim,
    },
    label: { position: 'absolute', top: spacing.md, left: spacing.md },
    selection: {
      ...StyleSheet.absoluteFill,
      alignItems: 'flex-end',
      padding: spacing.sm,
      borderRadius: radii.card,
      borderWidth: 3,
      borderColor: colors.primary,
    },
    checkmark: { padding: 7, borderRadius: radii.full, backgroundColor: colors.primary },
  }),
);
