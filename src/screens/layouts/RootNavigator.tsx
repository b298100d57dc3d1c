import { useQuery } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { accountQuery } from "@/src/api/account";
import { clearQueryCache } from "@/src/api/queryClient";
import { useTokenState } from "@/src/api/tokens";
import { LoadingCard, QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { useReminderSchedule } from "@/src/reminders/reminders";
import { useSyncSession } from "@/src/sync/syncSession";

export function RootNavigator(): ReactNode {
  const isSignedIn = useTokenState((state) => state.tokens !== null);
  const account = useQuery({ ...accountQuery, enabled: isSignedIn });
  const isOnboarded = Boolean(account.data?.user.displayName);
  const isLearnerStateLoaded = useSyncSession(isSignedIn ? account.data?.user.id : undefined);
  useReminderSchedule(isLearnerStateLoaded);

  // In an effect, so that the screens that read the account are unmounted first.
  useEffect(() => {
    if (!isSignedIn) void clearQueryCache();
  }, [isSignedIn]);

  if (isSignedIn && !isLearnerStateLoaded) {
    return (
      <Screen width="form" isCentered>
        <QueryView query={account}>{() => <LoadingCard />}</QueryView>
      </Screen>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn && isOnboarded}>
        <Stack.Screen name="(learner)" />
        <Stack.Screen name="admin" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
