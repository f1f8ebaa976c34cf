import { showToast } from '../components/Toast/showToast';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that shows `title` over the user's wording of `error`. */
export function useErrorToast(): (title: string, error: unknown) => void {
  const getErrorMessage = useErrorMessage();

  return (title, error) => showToast({ type: 'error', title, message: getErrorMessage(error) });
}
