import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useLocation } from '../../contexts/LocationContext';
import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { MapRegion } from '../../platform/types';
import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme/layout';
import { createRegion, isInRegion } from './mapRegion';
import type { MapPinsQuery } from './useMapPins';

const ZOOM_OUT_FACTOR = 4;
/** About the width of a city. A wider view that is still empty offers ranking instead. */
const MAX_ZOOM_OUT_SPAN_DEGREES = 0.15;

interface MapStatusProps {
  query: MapPinsQuery;
  region: MapRegion;
  /** Undefined when no category is selected. */
  onClearCategory: (() => void) | undefined;
  onMove: (region: MapRegion) => void;
}

/** Explains why the map shows no pins or no origin, and offers the next action. */
export function MapStatus({
  query,
  region,
  onClearCategory,
  onMove,
}: MapStatusProps): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useRootNavigation();
  const { status } = useLocation();
  const needsOrigin = status === 'needsPermission' || status === 'needsNeighbourhood';

  if (needsOrigin && query.error === null) {
    const onPress = () => navigation.navigate('NeighbourhoodPicker');
    const action = { label: t('status.pickNeighbourhood'), onPress };
    return <StatusBubble message={t('status.noOrigin')} action={action} />;
  }
  if (query.pins.some((pin) => isInRegion(pin, region))) {
    return null;
  }
  if (query.isFetching) {
    return <StatusBubble message={t('status.loading')} />;
  }
  if (query.error !== null) {
    const action = { label: t('common:actions.retry'), onPress: query.refetch };
    return <StatusBubble message={t('status.failed')} action={action} />;
  }
  if (onClearCategory) {
    const action = { label: t('status.showAll'), onPress: onClearCategory };
    return <StatusBubble message={t('status.emptyCategory')} action={action} />;
  }
  const zoomOutAction = {
    label: t('status.zoomOut'),
    onPress: () => onMove(createRegion(region, region.lngDelta * ZOOM_OUT_FACTOR)),
  };
  const rankAction = { label: t('status.rank'), onPress: () => navigation.navigate('Search') };
  const canZoomOut = region.lngDelta < MAX_ZOOM_OUT_SPAN_DEGREES;
  return (
    <StatusBubble message={t('status.empty')} action={canZoomOut ? zoomOutAction : rankAction} />
  );
}

interface StatusBubbleProps {
  message: string;
  /** Without an action, the bubble shows a spinner. */
  action?: { label: string; onPress: () => void };
}

function StatusBubble({ message, action }: StatusBubbleProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View aria-live="polite" style={[styles.bubble, !isLargeText && styles.row]}>
      {!action && <ActivityIndicator aria-hidden size="small" color={colors.primary} />}
      <Text style={styles.message}>{message}</Text>
      {action && <Button variant="text" size="small" {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bubble: {
      minHeight: MIN_TOUCH_SIZE,
      maxWidth: '92%',
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    row: { flexDirection: 'row' },
    message: { flexShrink: 1, paddingVertical: spacing.sm },
  }),
);
