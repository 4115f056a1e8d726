module.exports = { singleQuote: true, printWidth: 90, trailingComma: 'es5' };
