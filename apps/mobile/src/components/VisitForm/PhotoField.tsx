import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Keyboard, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { PhotoUpload } from '../../hooks/usePhotoUpload';
import { radii, spacing } from '../../theme/layout';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PhotoViewer } from '../PhotoViewer';
import { Pressable } from '../Pressable';
import { ProgressBar } from '../ProgressBar';
import { ActionSheet } from '../Sheet/ActionSheet';
import { Text } from '../Text';

export function PhotoField({ photo }: { photo: PhotoUpload }): ReactElement {
  const { t } = useTranslation('ranking');
  const styles = useStyles();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  function openSourceSheet() {
    Keyboard.dismiss();
    setIsSourceSheetOpen(true);
  }

  return (
    <View style={styles.field}>
      {photo.status === 'empty' ? (
        <Pressable aria-label={t('photo.add')} onPress={openSourceSheet} style={styles.panel}>
          <View style={[styles.thumbnail, styles.placeholder]}>
            <Icon icon={faCamera} size={20} color="primary" />
          </View>
          <View style={styles.texts}>
            <Text variant="row">{t('photo.add')}</Text>
            <Text variant="metadata" color="secondaryText">
              {t('photo.hint')}
            </Text>
          </View>
        </Pressable>
      ) : (
        <View style={styles.panel}>
          <Pressable
            aria-label={t('photo.view')}
            disabled={photo.status !== 'uploaded'}
            onPress={() => setIsViewerOpen(true)}
          >
            <Image aria-hidden source={{ uri: photo.previewUri }} style={styles.thumbnail} />
          </Pressable>
          <View style={styles.texts}>
            <UploadStatus photo={photo} onChangePhoto={openSourceSheet} />
          </View>
          <IconButton
            icon={faTrashCan}
            iconSize={17}
            color="secondaryText"
            label={t('photo.remove')}
            onPress={photo.removePhoto}
          />
        </View>
      )}
      {photo.errorMessage !== null && (
        <Text variant="metadata" color="error" role="alert" aria-live="polite">
          {photo.errorMessage} {photo.status === 'failed' && t('photo.unresolved')}
        </Text>
      )}
      <ActionSheet
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        title={t('photo.add')}
        actions={[
          { label: t('photo.take'), icon: faCamera, onPress: () => photo.pickPhoto('camera') },
          { label: t('photo.choose'), icon: faImage, onPress: () => photo.pickPhoto('library') },
        ]}
      />
      <PhotoViewer
        photoUrl={isViewerOpen ? photo.photoUrl : undefined}
        onClose={() => setIsViewerOpen(false)}
      />
    </View>
  );
}

function UploadStatus({ photo, onChangePhoto }: { photo: PhotoUpload; onChangePhoto: () => void }) {
  const { t } = useTranslation('ranking');
  const styles = useStyles();
  if (photo.status === 'uploading') {
    return (
      <>
        <Text variant="label">{t('photo.uploading')}</Text>
        <ProgressBar value={photo.progress} max={1} label={t('photo.uploading')} />
      </>
    );
  }
  const action =
    photo.status === 'failed'
      ? { label: t('photo.retry'), onPress: photo.retryUpload }
      : { label: t('photo.change'), onPress: onChangePhoto };
  return <Button variant="text" size="small" style={styles.statusAction} {...action} />;
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    field: { gap: 6 },
    panel: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.sm,
      borderRadius: radii.dialog,
      backgroundColor: colors.surface,
    },
    thumbnail: { width: 56, height: 56, borderRadius: radii.tile },
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primarySurface,
    },
    texts: { flex: 1, gap: spacing.xs },
    statusAction: { alignSelf: 'flex-start' },
  }),
);
