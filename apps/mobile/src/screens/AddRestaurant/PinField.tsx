import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ArtworkImage } from '../../components/ArtworkImage';
import { MapPreview } from '../../components/MapPreview';
import { PinPicker } from '../../components/PinPicker/PinPicker';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { Coordinates } from '../../platform/types';
import type { Category } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { radii, spacing } from '../../theme/layout';
import { FieldGroup } from './FieldGroup';

interface PinFieldProps {
  pin: Coordinates | null;
  category: Category | null;
  error: string | undefined;
  onChange: (pin: Coordinates) => void;
}

export function PinField({ pin, category, error, onChange }: PinFieldProps): ReactElement {
  const { t } = useTranslation('restaurant');
  const styles = useStyles();
  const { map } = usePlatformServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const handleConfirm = (coordinates: Coordinates) => {
    setIsPickerOpen(false);
    onChange(coordinates);
  };

  return (
    <FieldGroup label={t('add.location')} error={error}>
      {pin && map.isAvailable ? (
        <MapPreview
          coordinates={pin}
          category={category ?? 'other'}
          label={t('add.movePin')}
          onPress={openPicker}
        />
      ) : (
        <Pressable onPress={openPicker} style={styles.placeholder}>
          <ArtworkImage artwork={pin ? illustrations.success : illustrations.map} size={48} />
          <Text variant="row" color="primary" align="center">
            {t(pin ? 'add.pinAtCurrentLocation' : 'add.setPin')}
          </Text>
        </Pressable>
      )}
      <PinPicker
        isOpen={isPickerOpen}
        title={t('pin.title')}
        initialCenter={pin}
        canUseCurrentLocation
        onConfirm={handleConfirm}
        onClose={() => setIsPickerOpen(false)}
      />
    </FieldGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    placeholder: {
      minHeight: 128,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.button,
      backgroundColor: colors.primarySurface,
    },
  }),
);
