// React Native's file part, which the DOM types in dev/tsconfig.json lack.
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}
