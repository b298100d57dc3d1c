export { RootLayout as default } from "@/src/screens/layouts/RootLayout";
export { CrashScreen as ErrorBoundary } from "@/src/screens/mobile/CrashScreen";
