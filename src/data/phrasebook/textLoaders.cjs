// CommonJS, because `require` is lazy, synchronous and needs no network in Metro, Jest and Node.
exports.TEXT_LOADERS = {
  en: () => require('./en.json'),
  es: () => require('./es.json'),
  fr: () => require('./fr.json'),
};
