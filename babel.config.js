// The release, the dev entry and the tests share this file.
module.exports = {
  presets: ['babel-preset-expo'],
  // The compiler cannot read an unexpanded message macro, so it comes second.
  plugins: ['@lingui/babel-plugin-lingui-macro', 'babel-plugin-react-compiler'],
};
