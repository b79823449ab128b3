module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper imports to single components, which keeps the rest out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
