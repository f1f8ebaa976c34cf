import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { MapPreview } from '../../components/MapPreview';
import { PinPicker } from '../../components/PinPicker/PinPicker';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import type { Coordinates } from '../../platform/types';
import type { Category } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { computeDistanceMeters, formatDistance } from '../../utils/distance';
import { isPinMoved } from './correction';

interface PinCorrectionFieldProps {
  originalPosition: Coordinates;
  position: Coordinates;
  category: Category;
  onChange: (position: Coordinates) => void;
}

export function PinCorrectionField({
  originalPosition,
  position,
  category,
  onChange,
}: PinCorrectionFieldProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const movedDistanceM = computeDistanceMeters(originalPosition, position);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleConfirm(confirmedPosition: Coordinates) {
    setIsPickerOpen(false);
    onChange(confirmedPosition);
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="label">{t('correction.pin')}</Text>
        {isPinMoved(originalPosition, position) && (
          <StatusPill
            tone="primary"
            label={t('correction.pinMoved', { distance: formatDistance(movedDistanceM) })}
            style={styles.pill}
          />
        )}
        <Button
          variant="text"
          size="small"
          label={t('correction.movePin')}
          onPress={openPicker}
          style={styles.button}
        />
      </View>
      <MapPreview
        coordinates={position}
        category={category}
        label={t('correction.pin')}
        onPress={openPicker}
      />
      <PinPicker
        isOpen={isPickerOpen}
        title={t('correction.movePin')}
        initialCenter={position}
        canUseCurrentLocation={false}
        onConfirm={handleConfirm}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  pill: { alignSelf: 'center' },
  button: { marginLeft: 'auto' },
});
