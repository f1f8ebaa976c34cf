import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { Visit } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { radii, spacing } from '../../theme/layout';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import type { Answer } from '../../utils/binaryInsertion';
import { ComparisonCard, type CardState } from './ComparisonCard';
import { selectOpponentTint } from './selectOpponentTint';

const SEPARATOR_DIAMETER = 46;

const CARD_STATES: Record<Answer, { subject: CardState; opponent: CardState }> = {
  better: { subject: 'chosen', opponent: 'rejected' },
  worse: { subject: 'rejected', opponent: 'chosen' },
  tie: { subject: 'chosen', opponent: 'chosen' },
  skip: { subject: 'idle', opponent: 'rejected' },
};

interface ComparisonPairProps {
  subject: Visit;
  opponent: Visit;
  answer: Answer | null;
  onAnswer: (answer: Answer) => void;
}

export function ComparisonPair({
  subject,
  opponent,
  answer,
  onAnswer,
}: ComparisonPairProps): ReactElement {
  const { t } = useTranslation('ranking');
  const styles = useStyles();
  const subjectTint = getFoodArtwork(subject.restaurant.category, subject.dishIds[0]).tint;
  const subjectLabel = subject.position
    ? t('compare.previousPosition', { position: subject.position })
    : t('compare.new');

  return (
    <View style={styles.pair}>
      <ComparisonCard
        visit={subject}
        label={subjectLabel}
        tint={subjectTint}
        state={answer ? CARD_STATES[answer].subject : 'idle'}
        onPress={() => onAnswer('better')}
      />
      <View aria-hidden style={styles.separator}>
        <Text variant="row" color="secondaryText" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t('compare.or')}
        </Text>
      </View>
      <ComparisonCard
        key={opponent.id}
        visit={opponent}
        label={t('compare.position', { position: opponent.position })}
        tint={selectOpponentTint(subjectTint)}
        state={answer ? CARD_STATES[answer].opponent : 'idle'}
        onPress={() => onAnswer('worse')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    pair: { flexGrow: 1 },
    separator: {
      width: SEPARATOR_DIAMETER,
      height: SEPARATOR_DIAMETER,
      // Overlaps both cards, and leaves a gap of spacing.md between them.
      marginVertical: (spacing.md - SEPARATOR_DIAMETER) / 2,
      zIndex: 1,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.background,
      pointerEvents: 'none',
    },
  }),
);
