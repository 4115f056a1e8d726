/** The root stack's navigation, typed with our routes. */
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackRoutes } from '../../types/routes';

export const useAppNavigation = (): NativeStackNavigationProp<StackRoutes> =>
  useNavigation();
