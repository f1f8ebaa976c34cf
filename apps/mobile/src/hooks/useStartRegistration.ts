import { useAuth } from '../contexts/AuthContext';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { findRestaurantVisit } from '../utils/personalRanking';
import { useVisits } from './useVisits';

/** Returns the "I've been here" action: sign-in if needed, then Register, or Compare if ranked. */
export function useStartRegistration(): (restaurantId: string) => void {
  const navigation = useRootNavigation();
  const { requireSignIn } = useAuth();
  const { data: ranking } = useVisits();

  return (restaurantId) => {
    // Without a loaded ranking, as right after sign-in, Register makes the same check.
    const visit = ranking && findRestaurantVisit(ranking, restaurantId);
    requireSignIn(() => {
      if (visit?.status === 'ranked') {
        navigation.navigate('Compare', { visitId: visit.id, shouldCreatePost: false });
      } else {
        navigation.navigate('Register', { restaurantId });
      }
    });
  };
}
