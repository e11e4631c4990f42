/// <reference lib="dom" />
/// <reference lib="dom.iterable" />

// The DOM types hide React Native's FormData, which accepts a file descriptor.
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf' {
  const url: string;
  export default url;
}
