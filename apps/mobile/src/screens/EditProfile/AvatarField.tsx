import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Pressable } from '../../components/Pressable';
import { ProgressBar } from '../../components/ProgressBar';
import { ActionSheet, type SheetAction } from '../../components/Sheet/ActionSheet';
import { Text } from '../../components/Text';
import type { PhotoUpload } from '../../hooks/usePhotoUpload';
import { spacing } from '../../theme/layout';

const AVATAR_SIZE = 112;

interface AvatarFieldProps {
  nickname: string;
  upload: PhotoUpload;
}

export function AvatarField({ nickname, upload }: AvatarFieldProps): ReactElement {
  const { t } = useTranslation(['social', 'common']);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { status, previewUri, progress, errorMessage } = upload;

  const actions: SheetAction[] = [
    {
      label: t('editProfile.choosePhoto'),
      icon: faImage,
      onPress: () => void upload.pickPhoto('library'),
    },
    {
      label: t('editProfile.takePhoto'),
      icon: faCamera,
      onPress: () => void upload.pickPhoto('camera'),
    },
  ];
  if (status !== 'empty') {
    actions.push({
      label: t('editProfile.removePhoto'),
      icon: faTrash,
      isDestructive: true,
      onPress: upload.removePhoto,
    });
  }

  return (
    <View style={styles.field}>
      <Pressable onPress={() => setIsMenuOpen(true)} style={styles.picker}>
        {previewUri ? (
          <Image aria-hidden source={{ uri: previewUri }} style={styles.preview} />
        ) : (
          <Avatar user={{ nickname }} size={AVATAR_SIZE} />
        )}
        <Text variant="label" color="primary">
          {t(previewUri ? 'editProfile.changePhoto' : 'editProfile.addPhoto')}
        </Text>
      </Pressable>
      {status === 'uploading' && (
        <ProgressBar
          value={progress}
          max={1}
          label={t('editProfile.uploading')}
          style={styles.progress}
        />
      )}
      {errorMessage ? (
        <Text variant="metadata" color="error" align="center" role="alert">
          {errorMessage}
        </Text>
      ) : null}
      {status === 'failed' && (
        <Button
          variant="secondary"
          size="small"
          label={t('common:actions.retry')}
          onPress={() => void upload.retryUpload()}
        />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('editProfile.photoTitle')}
        actions={actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  picker: { alignItems: 'center', gap: spacing.md },
  preview: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: AVATAR_SIZE / 2 },
  progress: { width: AVATAR_SIZE, alignSelf: 'center' },
});
