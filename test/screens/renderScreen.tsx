import { QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import { queryClient } from "@/src/api/queryClient";

export function renderScreen(element) {
  return render(<QueryClientProvider client={queryClient}>{element}</QueryClientProvider>);
}
