import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes this screen, and no other on a second tap. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
