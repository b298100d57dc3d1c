import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";
import { useSyncStore, type SyncStore } from "./syncSession";

/**
 * Like `useSyncStore`, but a screen without focus is updated only when it regains it. The tabs stay
 * mounted behind a lesson, where every answer would otherwise render them again.
 */
export function useFocusedSyncStore<Value>(selectValue: (store: SyncStore) => Value): Value {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!navigation) return useSyncStore.subscribe(onChange);
      const unsubscribeFromFocus = navigation.addListener("focus", onChange);
      const unsubscribeFromStore = useSyncStore.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => selectValue(useSyncStore.getState()));
}
