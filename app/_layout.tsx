export { RootLayout as default } from "@/src/screens/layouts/RootLayout";
