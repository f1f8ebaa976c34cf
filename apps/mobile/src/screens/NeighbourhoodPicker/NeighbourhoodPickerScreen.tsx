import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NeighbourhoodList } from '../../components/NeighbourhoodList/NeighbourhoodList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { RootScreenProps } from '../../navigation/types';

export function NeighbourhoodPickerScreen({
  navigation,
}: RootScreenProps<'NeighbourhoodPicker'>): ReactElement {
  const { t } = useTranslation('home');

  // A location fix can arrive after the user has already left.
  const handleOriginChange = () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen header={<StackHeader title={t('picker.title')} />}>
      <NeighbourhoodList onOriginChange={handleOriginChange} />
    </Screen>
  );
}
