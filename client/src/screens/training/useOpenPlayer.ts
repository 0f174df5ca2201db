import { StackActions, useNavigation } from '@react-navigation/native';
import type { RootParams } from '../../routes/params';

/** Opens the Training Player. If this video's player is open underneath, it goes back to that one. */
export function useOpenPlayer(): (opening: RootParams['Training']) => void {
  const navigation = useNavigation();

  return (opening) => {
    const players = navigation.getState()?.routes.filter(({ name }) => name === 'Training');
    const nearest = players?.at(-1)?.params as RootParams['Training'] | undefined;
    const open = nearest?.videoId === opening.videoId ? StackActions.popTo : StackActions.push;
    navigation.dispatch(open('Training', opening));
  };
}
