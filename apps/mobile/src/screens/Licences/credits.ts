export interface Credit {
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** The GitHub repository that holds the licence text, as `owner/name`. */
  repository: string;
}

export const ARTWORK_CREDITS: Credit[] = [
  { name: 'Fluent Emoji © Microsoft', licence: 'MIT', repository: 'microsoft/fluentui-emoji' },
  {
    name: 'Font Awesome Free © Fonticons, Inc.',
    licence: 'CC-BY-4.0',
    repository: 'FortAwesome/Font-Awesome',
  },
];

/** The `dependencies` of package.json. credits.test.ts fails when the two differ. */
export const LIBRARY_CREDITS: Credit[] = [
  {
    name: '@fortawesome/fontawesome-svg-core',
    licence: 'MIT',
    repository: 'FortAwesome/Font-Awesome',
  },
  {
    name: '@fortawesome/free-regular-svg-icons',
    licence: '(CC-BY-4.0 AND MIT)',
    repository: 'FortAwesome/Font-Awesome',
  },
  {
    name: '@fortawesome/free-solid-svg-icons',
    licence: '(CC-BY-4.0 AND MIT)',
    repository: 'FortAwesome/Font-Awesome',
  },
  {
    name: '@fortawesome/react-native-fontawesome',
    licence: 'MIT',
    repository: 'FortAwesome/react-native-fontawesome',
  },
  { name: '@gorhom/bottom-sheet', licence: 'MIT', repository: 'gorhom/react-native-bottom-sheet' },
  { name: '@lobehub/fluent-emoji-3d', licence: 'MIT', repository: 'lobehub/fluent-emoji' },
  {
    name: '@react-native-async-storage/async-storage',
    licence: 'MIT',
    repository: 'react-native-async-storage/async-storage',
  },
  {
    name: '@react-native-clipboard/clipboard',
    licence: 'MIT',
    repository: 'react-native-clipboard/clipboard',
  },
  {
    name: '@react-native-community/netinfo',
    licence: 'MIT',
    repository: 'react-native-netinfo/react-native-netinfo',
  },
  {
    name: '@react-native-documents/picker',
    licence: 'MIT',
    repository: 'react-native-documents/document-picker',
  },
  {
    name: '@react-navigation/bottom-tabs',
    licence: 'MIT',
    repository: 'react-navigation/react-navigation',
  },
  {
    name: '@react-navigation/native',
    licence: 'MIT',
    repository: 'react-navigation/react-navigation',
  },
  {
    name: '@react-navigation/native-stack',
    licence: 'MIT',
    repository: 'react-navigation/react-navigation',
  },
  { name: '@shopify/flash-list', licence: 'MIT', repository: 'Shopify/flash-list' },
  { name: '@tanstack/query-async-storage-persister', licence: 'MIT', repository: 'TanStack/query' },
  { name: '@tanstack/react-query', licence: 'MIT', repository: 'TanStack/query' },
  { name: '@tanstack/react-query-persist-client', licence: 'MIT', repository: 'TanStack/query' },
  { name: 'axios', licence: 'MIT', repository: 'axios/axios' },
  { name: 'i18next', licence: 'MIT', repository: 'i18next/i18next' },
  { name: 'react', licence: 'MIT', repository: 'facebook/react' },
  { name: 'react-error-boundary', licence: 'MIT', repository: 'bvaughn/react-error-boundary' },
  { name: 'react-i18next', licence: 'MIT', repository: 'i18next/react-i18next' },
  { name: 'react-native', licence: 'MIT', repository: 'react/react-native' },
  {
    name: 'react-native-bootsplash',
    licence: 'MIT',
    repository: 'zoontek/react-native-bootsplash',
  },
  {
    name: 'react-native-geolocation-service',
    licence: 'MIT',
    repository: 'Agontuk/react-native-geolocation-service',
  },
  {
    name: 'react-native-gesture-handler',
    licence: 'MIT',
    repository: 'software-mansion/react-native-gesture-handler',
  },
  {
    name: 'react-native-get-random-values',
    licence: 'MIT',
    repository: 'LinusU/react-native-get-random-values',
  },
  {
    name: 'react-native-haptic-feedback',
    licence: 'MIT',
    repository: 'mkuczera/react-native-haptic-feedback',
  },
  {
    name: 'react-native-image-picker',
    licence: 'MIT',
    repository: 'react-native-image-picker/react-native-image-picker',
  },
  { name: 'react-native-localize', licence: 'MIT', repository: 'zoontek/react-native-localize' },
  { name: 'react-native-maps', licence: 'MIT', repository: 'react-native-maps/react-native-maps' },
  {
    name: 'react-native-permissions',
    licence: 'MIT',
    repository: 'zoontek/react-native-permissions',
  },
  {
    name: 'react-native-reanimated',
    licence: 'MIT',
    repository: 'software-mansion/react-native-reanimated',
  },
  {
    name: 'react-native-safe-area-context',
    licence: 'MIT',
    repository: 'appandflow/react-native-safe-area-context',
  },
  {
    name: 'react-native-screens',
    licence: 'MIT',
    repository: 'software-mansion/react-native-screens',
  },
  {
    name: 'react-native-share',
    licence: 'MIT',
    repository: 'react-native-share/react-native-share',
  },
  { name: 'react-native-svg', licence: 'MIT', repository: 'software-mansion/react-native-svg' },
  {
    name: 'react-native-toast-message',
    licence: 'MIT',
    repository: 'calintamas/react-native-toast-message',
  },
  {
    name: 'react-native-worklets',
    licence: 'MIT',
    repository: 'software-mansion/react-native-reanimated',
  },
  { name: 'supercluster', licence: 'ISC', repository: 'mapbox/supercluster' },
  { name: 'uuid', licence: 'MIT', repository: 'uuidjs/uuid' },
  { name: 'zustand', licence: 'MIT', repository: 'pmndrs/zustand' },
];
