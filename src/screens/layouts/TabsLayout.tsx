import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { Tabs } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IsOffscreenContext } from "@/src/components/chinese/ScriptProvider";
import { Icon } from "@/src/components/kit/Icon";
import { TabBar } from "@/src/components/navigation/TabBar";
import { useIsWideLayout } from "@/src/theme/useTheme";

function buildTabOptions(
  title: string,
  icon: "home" | "book" | "trophy" | "person",
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={size}
        color={focused ? "heading" : "label"}
      />
    ),
  };
}

/** A visited tab stays mounted behind the other tabs and behind a lesson. */
function TabContent({ children }: PropsWithChildren): ReactNode {
  return <IsOffscreenContext value={!useIsFocused()}>{children}</IsOffscreenContext>;
}

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const tabBarPosition = useIsWideLayout() ? "top" : "bottom";
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tabs.Screen name="index" options={buildTabOptions(t("common.tabs.home"), "home")} />
      <Tabs.Screen name="course" options={buildTabOptions(t("common.tabs.course"), "book")} />
      <Tabs.Screen
        name="ranking"
        options={buildTabOptions(t("common.tabs.leaderboard"), "trophy")}
      />
      <Tabs.Screen name="profile" options={buildTabOptions(t("common.tabs.profile"), "person")} />
    </Tabs>
  );
}
