import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the screen. A second call leaves the screen below it open. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
