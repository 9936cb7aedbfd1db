import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that goes back from this screen. Unlike with `goBack`, a double tap
 * cannot also remove the screen below.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
