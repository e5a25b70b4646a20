module.exports = (api) => {
  const testing = api.env('test');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest runs CommonJS, where import() is not available.
    plugins: testing ? ['dynamic-import-node'] : [],
  };
};
