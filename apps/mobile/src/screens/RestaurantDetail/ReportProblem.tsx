import { faFlag } from '@fortawesome/free-regular-svg-icons/faFlag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet/Sheet';
import { showToast } from '../../components/Toast/showToast';
import { useAuth } from '../../contexts/AuthContext';
import type { RestaurantSummary } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { ReportForm } from './ReportForm';

/** The "Report a problem" button and its sheet. */
export function ReportProblem({ restaurant }: { restaurant: RestaurantSummary }): ReactElement {
  const { t } = useTranslation('restaurant');
  const { requireSignIn } = useAuth();
  const [isOpen, setIsOpen] = useState(false);
  // The sheet unmounts its content when it closes, so the comment is also kept here.
  const [draftComment, setDraftComment] = useState('');

  const handleSent = () => {
    setIsOpen(false);
    setDraftComment('');
    showToast({ type: 'success', title: t('report.sent'), message: t('report.sentMessage') });
  };

  return (
    <>
      <Button
        label={t('report.title')}
        icon={faFlag}
        variant="text"
        size="small"
        onPress={() => requireSignIn(() => setIsOpen(true))}
        style={styles.button}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('report.title')}
        subtitle={restaurant.name}
      >
        <ReportForm
          restaurant={restaurant}
          initialComment={draftComment}
          onCommentChange={setDraftComment}
          onSent={handleSent}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', marginTop: spacing.md } });
