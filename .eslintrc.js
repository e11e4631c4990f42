module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android', '/build', '/ios', '/server', '/test-results', '/src/api/schema.d.ts'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        // The preview adds the DOM types to the TypeScript program, but a phone has none of these globals.
        'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'location', 'navigator', 'Buffer'],
        'no-restricted-imports': ['error', { patterns: ['**/dev/**', 'react-native-web', 'react-dom', 'node:*'] }],
      },
    },
    // Playwright names its fixture callback `use`, which is not the React hook.
    { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
    { files: ['*.config.js', 'jest.setup.js'], env: { node: true, jest: true } },
  ],
};
