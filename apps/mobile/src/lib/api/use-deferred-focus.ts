import { useNavigation } from "expo-router";
import { startTransition, useEffect, useState } from "react";

/**
 * useIsFocused, updated in a transition. Otherwise every navigation would render the screen that it
 * leaves and the one that it returns to before it paints.
 */
export function useDeferredFocus(): boolean {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(navigation.isFocused);
  useEffect(() => {
    const updateFocus = (): void => startTransition(() => setIsFocused(navigation.isFocused()));
    const removeFocusListener = navigation.addListener("focus", updateFocus);
    const removeBlurListener = navigation.addListener("blur", updateFocus);
    updateFocus();
    return () => {
      removeFocusListener();
      removeBlurListener();
    };
  }, [navigation]);
  return isFocused;
}
