const { dirname } = require('node:path');

const config = require('../metro.shared')(__dirname);

config.watchFolders = [dirname(__dirname)];

module.exports = config;
