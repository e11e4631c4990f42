/// <reference lib="dom" />

declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf' {
  const url: string;
  export default url;
}
