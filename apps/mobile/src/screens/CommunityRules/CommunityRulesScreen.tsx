import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtworkTile } from '../../components/ArtworkTile';
import { CommunityRuleList } from '../../components/CommunityRuleList';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { StepIntroduction } from '../../components/StepIntroduction';
import { illustrations } from '../../theme/artwork';

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <Screen header={<StackHeader />}>
      <ScreenScrollView>
        <StepIntroduction
          illustration={<ArtworkTile artwork={illustrations.rules} size={64} />}
          title={t('rules.title')}
          message={t('rules.introduction')}
        />
        <CommunityRuleList />
      </ScreenScrollView>
    </Screen>
  );
}
