import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/layout';
import { FileCard } from './FileCard';
import { ImportGuide } from './ImportGuide';
import { PasteField } from './PasteField';
import { useImportForm } from './useImportForm';

export function ImportInputScreen({
  navigation,
  route,
}: RootScreenProps<'ImportInput'>): ReactElement {
  const { source, isNameList = false } = route.params;
  const { t } = useTranslation('imports');
  const providerInputKind = source === 'google' ? 'file' : 'link';
  const inputKind = isNameList ? 'names' : providerInputKind;
  const [submittedNames, setSubmittedNames] = useState('');

  // This screen stays in the stack under the job, so that a failed job can return to the input.
  const form = useImportForm(source, inputKind, (importId) => {
    setSubmittedNames(form.names);
    Keyboard.dismiss();
    navigation.navigate('ImportJob', { importId });
  });
  useDiscardConfirmation(form.names.trim() !== '' && form.names !== submittedNames);

  const needsFile = inputKind === 'file' && !form.file;
  const switchBackLabel = t(providerInputKind === 'file' ? 'input.useFile' : 'input.useLink');

  return (
    <Screen
      header={<StackHeader title={t(`sources.${source}`)} />}
      footer={
        <Button
          label={t(needsFile ? 'input.chooseFile' : 'input.submit')}
          isLoading={form.isSubmitting}
          onPress={needsFile ? form.pickFile : form.submit}
        />
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading">
          {t(`input.${inputKind}Heading`)}
        </Text>
        {isNameList ? (
          <>
            <Text color="secondaryText">{t('input.namesMessage')}</Text>
            <PasteField
              label={t('input.namesLabel')}
              placeholder={t('input.namesPlaceholder')}
              value={form.names}
              error={form.errorMessage}
              onChangeText={form.setNames}
              onPaste={form.pasteText}
              style={styles.namesInput}
            />
          </>
        ) : source === 'google' ? (
          <FileCard
            file={form.file}
            uploadProgress={form.isSubmitting ? form.uploadProgress : null}
            errorMessage={form.errorMessage}
            onPick={form.pickFile}
            onCancel={form.cancelUpload}
          />
        ) : (
          <PasteField
            label={t('input.linkLabel')}
            placeholder={t(`input.linkPlaceholder.${source}`)}
            hint={t('input.linkHint')}
            inputMode="url"
            value={form.link}
            error={form.errorMessage}
            onChangeText={form.setLink}
            onPaste={form.pasteText}
            style={styles.linkInput}
          />
        )}
        {!isNameList && <ImportGuide source={source} />}
        <Button
          variant="text"
          label={isNameList ? switchBackLabel : t('input.useNames')}
          isDisabled={form.isSubmitting}
          onPress={() => navigation.setParams({ isNameList: !isNameList })}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  linkInput: { minHeight: 84, maxHeight: 140 },
  namesInput: { minHeight: 180, maxHeight: 220 },
});
