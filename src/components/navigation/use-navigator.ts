import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from './routes';

export type Navigator = NativeStackNavigationProp<Routes>;

export function useNavigator(): Navigator {
  return useNavigation<Navigator>();
}
