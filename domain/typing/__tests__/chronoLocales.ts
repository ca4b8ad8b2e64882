// Jest 29 misreads the "./*/*" pattern in chrono-node's exports, which Node and Metro resolve correctly.
for (const locale of 'de en es fr id it ja pt ru vi zh/hans zh/hant'.split(' ')) {
  jest.doMock(
    `chrono-node/${locale}`,
    () => jest.requireActual(`@/node_modules/chrono-node/dist/cjs/locales/${locale}`),
    { virtual: true },
  );
}
