module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites react-native-paper imports to per-component paths, because Metro does not tree-shake.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
