import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportItemSheet } from '../../components/ImportItemSheet';
import type { ImportItem } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { listSuggestions, type RestaurantsById } from '../../utils/importItem';
import type { ReviewEdit } from './reviewEdits';

interface ReviewItemSheetProps {
  item: ImportItem;
  isOpen: boolean;
  restaurantsById: RestaurantsById;
  onEdit: (edit: ReviewEdit) => void;
  onClose: () => void;
}

export function ReviewItemSheet({
  item,
  isOpen,
  restaurantsById,
  onEdit,
  onClose,
}: ReviewItemSheetProps): ReactElement {
  const { t } = useTranslation('imports');
  const { index } = item;
  const match = item.matchId === undefined ? undefined : restaurantsById.get(item.matchId);

  return (
    <ImportItemSheet
      isOpen={isOpen}
      onClose={onClose}
      title={item.name}
      subtitle={item.address}
      item={item}
      suggestions={listSuggestions(item, restaurantsById)}
      extraAction={
        match && {
          label: t('item.unlink'),
          description: t('item.unlinkDescription', { name: match.name }),
          artwork: illustrations.blocked,
          onPress: () => onEdit({ type: 'decisions', decisions: [{ index, action: 'unlink' }] }),
        }
      }
      onLink={(restaurant) =>
        onEdit({
          type: 'decisions',
          decisions: [{ index, action: 'link', restaurantId: restaurant.id }],
          restaurant,
        })
      }
      onPin={(position) =>
        onEdit({ type: 'decisions', decisions: [{ index, action: 'pin', position }] })
      }
    />
  );
}
