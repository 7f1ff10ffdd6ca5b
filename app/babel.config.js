module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, in which `import()` needs this transform.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
