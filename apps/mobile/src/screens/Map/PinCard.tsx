import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { RestaurantArtwork } from '../../components/RestaurantArtwork';
import { SheetHandle } from '../../components/Sheet/SheetHandle';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDirections } from '../../hooks/useDirections';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useProximityLabel } from '../../hooks/useProximityLabel';
import { useStartRegistration } from '../../hooks/useStartRegistration';
import { useBottomInset } from '../../navigation/useBottomInset';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { MapPin } from '../../services/apiTypes';
import { radii, shadows, spacing } from '../../theme/layout';
import { joinMetadata } from '../../utils/joinMetadata';
import { usePinLabels } from './usePinLabels';

interface PinCardProps {
  pin: MapPin;
  onClose: () => void;
}

/** A non-modal sheet above the tab bar, so the map stays usable behind it. */
export function PinCard({ pin, onClose }: PinCardProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useRootNavigation();
  const bottomInset = useBottomInset();
  const openDirections = useDirections();
  const startRegistration = useStartRegistration();
  const { formatSubtitle, formatRankerCount } = usePinLabels();
  const formatProximity = useProximityLabel();
  useAndroidBack(useIsFocused(), onClose);

  return (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      bottomInset={bottomInset}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
    >
      <BottomSheetView>
        <View
          role="dialog"
          aria-label={pin.name}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          <Pressable
            onPress={() => navigation.navigate('RestaurantDetail', { restaurantId: pin.id })}
            style={styles.summary}
          >
            {!isLargeText && <RestaurantArtwork category={pin.category} size={64} />}
            <View style={styles.texts}>
              <Text variant="section" numberOfLines={2}>
                {pin.name}
              </Text>
              <Text variant="metadata" color="secondaryText">
                {formatSubtitle(pin)}
              </Text>
              <Text variant="metadata" color="secondaryText">
                {joinMetadata(formatProximity(pin, 'walkingMinutes'), formatRankerCount(pin))}
              </Text>
            </View>
            <Icon icon={faChevronRight} size={14} color="secondaryText" />
          </Pressable>
          <ButtonRow>
            <Button label={t('card.register')} onPress={() => startRegistration(pin.id)} />
            <Button
              variant="secondary"
              label={t('common:actions.directions')}
              onPress={() => openDirections(pin)}
            />
          </ButtonRow>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    sheet: {
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      borderTopWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1, gap: 1 },
  }),
);
