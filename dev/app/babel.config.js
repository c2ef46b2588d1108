module.exports = require('@mizan/mobile/babel.config');
