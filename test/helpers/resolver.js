const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro prefers the `react-native` field of a package to `main`. Jest must do
// the same, or a library and its subpath entry load different module copies.
// The manifest of a subpath entry has no `name`.
const preferNativeEntry = (manifest) =>
    (manifest.name?.startsWith('react-native-') ?? true) &&
    typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest;

module.exports = (request, options) =>
    resolveWithWorklets(request, {
        ...options,
        packageFilter: preferNativeEntry,
    });
