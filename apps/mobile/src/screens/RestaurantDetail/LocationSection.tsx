import { faCopy } from '@fortawesome/free-regular-svg-icons/faCopy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { MapPreview } from '../../components/MapPreview';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast/showToast';
import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { useDirections } from '../../hooks/useDirections';
import type { RestaurantSummary } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';

export function LocationSection({ restaurant }: { restaurant: RestaurantSummary }): ReactElement {
  const { t } = useTranslation('restaurant');
  const { clipboard } = usePlatformServices();
  const openDirections = useDirections();

  const copyAddress = () => {
    clipboard.setText(restaurant.address);
    showToast({ type: 'success', title: t('detail.addressCopied') });
  };

  return (
    <View style={styles.section}>
      <MapPreview
        coordinates={restaurant}
        category={restaurant.category}
        neighbourhoodRank={restaurant.neighbourhoodRank}
        label={t('detail.mapLabel', { name: restaurant.name })}
        onPress={() => openDirections(restaurant)}
      />
      {restaurant.address ? (
        <View style={styles.addressRow}>
          <Text color="secondaryText" style={styles.address}>
            {restaurant.address}
          </Text>
          <IconButton
            icon={faCopy}
            iconSize={16}
            label={t('detail.copyAddress')}
            onPress={copyAddress}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  addressRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  address: { flex: 1 },
});
