module.exports = (api) => {
  const testing = api.env('test');
  return {
    presets: ['babel-preset-expo'],
    // Jest runs CommonJS, where import() has to become require().
    plugins: testing ? ['dynamic-import-node'] : [],
  };
};
