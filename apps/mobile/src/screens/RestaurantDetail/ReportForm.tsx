import { faCircle } from '@fortawesome/free-regular-svg-icons/faCircle';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DividedRows } from '../../components/DividedRows';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { RestaurantPicker } from '../../components/RestaurantPicker';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { api } from '../../services/api';
import type { RestaurantProblem, RestaurantSummary } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { MAX_REPORT_COMMENT_LENGTH } from '../../utils/restaurantLimits';

const PROBLEMS: RestaurantProblem[] = ['closed', 'wrong_pin', 'duplicate'];

interface ReportFormProps {
  restaurant: RestaurantSummary;
  initialComment: string;
  onCommentChange: (comment: string) => void;
  onSent: () => void;
}

export function ReportForm({
  restaurant,
  initialComment,
  onCommentChange,
  onSent,
}: ReportFormProps): ReactElement {
  const { t } = useTranslation('restaurant');
  const getErrorMessage = useErrorMessage();
  const [problem, setProblem] = useState<RestaurantProblem>();
  const [duplicate, setDuplicate] = useState<RestaurantSummary>();
  const [comment, setComment] = useState(initialComment);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDuplicate = problem === 'duplicate';

  const report = useMutation({
    mutationFn: (chosenProblem: RestaurantProblem) =>
      api.post('/restaurants/{id}/report', {
        path: { id: restaurant.id },
        body: {
          problem: chosenProblem,
          duplicateId: isDuplicate ? duplicate?.id : undefined,
          comment: comment.trim(),
        },
      }),
    onSuccess: onSent,
  });

  const renderOption = (option: RestaurantProblem) => {
    const isSelected = option === problem;
    return (
      <Pressable
        key={option}
        role="radio"
        aria-checked={isSelected}
        onPress={() => setProblem(option)}
        style={styles.option}
      >
        <Icon
          icon={isSelected ? faCircleCheck : faCircle}
          size={22}
          color={isSelected ? 'primary' : 'controlBorder'}
        />
        <Text variant="bodyLarge" style={styles.optionLabel}>
          {t(`report.problems.${option}`)}
        </Text>
      </Pressable>
    );
  };

  return (
    <View style={styles.form}>
      <View role="radiogroup" aria-label={t('report.title')}>
        <DividedRows>{PROBLEMS.map(renderOption)}</DividedRows>
      </View>
      {isDuplicate && (
        <Button
          label={
            duplicate
              ? t('report.duplicateOf', { name: duplicate.name })
              : t('report.chooseDuplicate')
          }
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <TextField
        label={t('report.comment')}
        value={comment}
        onChangeText={(text) => {
          setComment(text);
          onCommentChange(text);
        }}
        maxLength={MAX_REPORT_COMMENT_LENGTH}
        isInSheet
        returnKeyType="done"
      />
      {report.error && (
        <Text color="error" role="alert" align="center">
          {getErrorMessage(report.error)}
        </Text>
      )}
      <Button
        label={t('report.send')}
        isDisabled={!problem || (isDuplicate && !duplicate)}
        isLoading={report.isPending}
        onPress={() => problem && report.mutate(problem)}
      />
      <RestaurantPicker
        isOpen={isPickerOpen}
        title={t('report.pickerTitle')}
        initialQuery={restaurant.name}
        center={restaurant}
        excludedRestaurantId={restaurant.id}
        isPublicOnly
        onSelect={(selected) => {
          setDuplicate(selected);
          setIsPickerOpen(false);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  optionLabel: { flex: 1 },
});
