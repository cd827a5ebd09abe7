import { useNavigation } from '@react-navigation/native';

/** For going back after a request: if the user left meanwhile, `goBack` would close another screen. */
export function useGoBackIfFocused(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
