export const home = {
  greeting: "Hola, {{name}}",
} as const;
