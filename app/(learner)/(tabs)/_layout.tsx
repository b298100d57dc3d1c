export { TabsLayout as default } from "@/src/screens/layouts/TabsLayout";
