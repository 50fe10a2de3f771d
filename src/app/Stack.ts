import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ScreenParams} from '@/shared/navigation/screenParams';

export const Stack = createNativeStackNavigator<ScreenParams>();
