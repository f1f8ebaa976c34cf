import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import type { ImportErrorCode, ImportJob } from '../../services/apiTypes';
import { illustrations, type Artwork } from '../../theme/artwork';

type Remedy = 'changeLink' | 'changeFile' | 'retry' | 'pasteNames';

const FAILURES: Record<ImportErrorCode, { artwork: Artwork; remedies: [Remedy, Remedy?] }> = {
  unsupported_link: { artwork: illustrations.link, remedies: ['changeLink', 'pasteNames'] },
  private_list: { artwork: illustrations.locked, remedies: ['changeLink', 'pasteNames'] },
  single_place_link: { artwork: illustrations.location, remedies: ['changeLink'] },
  provider_refused: { artwork: illustrations.blocked, remedies: ['pasteNames', 'retry'] },
  provider_unavailable: { artwork: illustrations.offline, remedies: ['retry', 'pasteNames'] },
  unsupported_format: { artwork: illustrations.file, remedies: ['changeFile', 'pasteNames'] },
  labeled_places: { artwork: illustrations.neighbourhood, remedies: ['changeFile'] },
  not_utf8: { artwork: illustrations.file, remedies: ['changeFile', 'pasteNames'] },
  unsupported_separator: { artwork: illustrations.file, remedies: ['changeFile', 'pasteNames'] },
  too_large: { artwork: illustrations.file, remedies: ['changeFile'] },
  too_many_items: { artwork: illustrations.clipboard, remedies: ['retry'] },
  interrupted: { artwork: illustrations.repair, remedies: ['retry'] },
};

/** Errors whose usual hint is about a file, but which a provider's response can cause too. */
const RESPONSE_ERROR_CODES: ImportErrorCode[] = ['unsupported_format', 'too_large'];

interface ImportFailureProps {
  job: ImportJob;
  /** Returns to the input, and switches it to typed names if `shouldUseNames`. */
  onEditInput: (shouldUseNames: boolean) => void;
}

export function ImportFailure({ job, onEditInput }: ImportFailureProps): ReactElement {
  const { t } = useTranslation('imports');
  const errorCode = job.errorCode ?? 'interrupted';
  const isUnreadableResponse = job.source !== 'google' && RESPONSE_ERROR_CODES.includes(errorCode);
  const { artwork, remedies } = FAILURES[isUnreadableResponse ? 'provider_refused' : errorCode];
  const [firstRemedy, secondRemedy] = remedies;
  const hintKey = isUnreadableResponse ? 'unreadableResponse' : errorCode;

  const createAction = (remedy: Remedy) => ({
    label: t(`failure.actions.${remedy}`),
    onPress: () => onEditInput(remedy === 'pasteNames'),
  });

  return (
    <EmptyState
      artwork={artwork}
      title={t('failure.title')}
      message={t(`failure.hints.${hintKey}`, { provider: t(`providers.${job.source}`) })}
      action={createAction(firstRemedy)}
      secondaryAction={secondRemedy && createAction(secondRemedy)}
    />
  );
}
